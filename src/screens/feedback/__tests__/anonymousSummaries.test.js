import { screen } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function renderSummaries(evaluatorNames) {
  const program = await createEvaluationProgram({ isAnonymous: true });
  await Promise.all(
    evaluatorNames.map(async (name) =>
      submitEvaluation({ ...program, faculty: await program.addFaculty(name) }),
    ),
  );

  await renderApp(program.trainee, { route: ROUTE_NAMES.evaluationHistory });
  await pressControl('tab', 'Anonymous');
}

test('shows nothing of two anonymous evaluations', async () => {
  await renderSummaries(['Priya Nair', 'Yuna Kim']);

  expect(await screen.findByText('No pooled feedback yet')).toBeOnTheScreen();
});

test('shows the pooled answers of three evaluators', async () => {
  await renderSummaries(['Priya Nair', 'Yuna Kim', 'Ruth Adeyemi']);

  expect(await screen.findByText('Yes (3)')).toBeOnTheScreen();
  expect(screen.getAllByText('Steady hands')).toHaveLength(3);
});

test('an anonymous form tells the evaluator who will see their name', async () => {
  const program = await createEvaluationProgram({ isAnonymous: true });
  const { id } = await assignEvaluation(program);

  await renderApp(program.faculty, { route: ROUTE_NAMES.evaluation, params: { id } });

  expect(await screen.findByText(/^Anonymous to Ana\./)).toBeOnTheScreen();
});
