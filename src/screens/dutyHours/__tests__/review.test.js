import { screen, waitFor } from '@testing-library/react-native';

import { buildShift, logShift } from '../../../../tests/support/dutyFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function createProgramWithLongShift() {
  const program = await createTraineeProgram();
  return { ...program, entry: await logShift(program.trainee, buildShift(-3, { hours: 30 })) };
}

function waitForEntry({ trainee, entry }, expectedFields) {
  return waitFor(async () =>
    expect(await trainee.api.get(`/duty-entries/${entry.id}`)).toMatchObject(expectedFields),
  );
}

describe('violations', () => {
  test('stores the trainee’s explanation for the administrator', async () => {
    const { admin, trainee } = await createProgramWithLongShift();
    await renderApp(trainee, { route: ROUTE_NAMES.ownViolations });

    await pressButton('Add an explanation');
    await enterText('What happened', 'Stayed for a family meeting.');
    await pressButton('Save');

    expect(await screen.findByText('“Stayed for a family meeting.”')).toBeOnTheScreen();
    expect((await admin.api.get('/admin/violations')).items).toMatchObject([
      { explanation: 'Stayed for a family meeting.' },
    ]);
  });

  test('refuses an empty first explanation', async () => {
    const { trainee } = await createProgramWithLongShift();
    await renderApp(trainee, { route: ROUTE_NAMES.ownViolations });
    await pressButton('Add an explanation');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Say what happened');
  });

  test('moves a violation to Reviewed', async () => {
    const { admin } = await createProgramWithLongShift();
    await renderApp(admin, { route: ROUTE_NAMES.violations });

    await pressButton('Mark reviewed');

    await screen.findByText('No open violations');
    await pressControl('tab', 'Reviewed');
    expect(await screen.findByText(/^Reviewed by Dana Brooks/)).toBeOnTheScreen();
  });

  test('says when the rule filter hides every violation', async () => {
    const { admin } = await createProgramWithLongShift();
    await renderApp(admin, { route: ROUTE_NAMES.violations });

    await pressButton('All rules');
    await pressControl('radio', 'Days off');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });

  test('opens the hours behind a violation', async () => {
    const { admin } = await createProgramWithLongShift();
    await renderApp(admin, { route: ROUTE_NAMES.violations });

    await pressButton('View hours');

    expect(await screen.findByRole('button', { name: 'Approve 1' })).toBeOnTheScreen();
  });
});

describe('hour verification', () => {
  async function openRejectionSheet() {
    const program = await createProgramWithLongShift();
    await renderApp(program.admin, { route: ROUTE_NAMES.hourVerification });
    await pressButton(/^Reject .* 30 h/);
    return program;
  }

  test('approves the weeks of several people at once', async () => {
    const { admin, addTrainee } = await createProgramWithLongShift();
    await logShift(await addTrainee('Li Wen'), buildShift(-3));
    await renderApp(admin, { route: ROUTE_NAMES.hourVerification });

    await pressButton('Approve all 2 shown');
    await confirmDialog('Approve');

    expect(await screen.findByText('Nothing to verify')).toBeOnTheScreen();
  });

  test('makes an approved week pending again on Undo', async () => {
    const program = await createProgramWithLongShift();
    await renderApp(program.admin, { route: ROUTE_NAMES.hourVerification });
    await pressButton('Approve 1');
    await screen.findByText('Nothing to verify');

    await pressButton('Undo');

    await waitForEntry(program, { status: 'pending' });
  });

  test('undoes an earlier verification from the entry', async () => {
    const program = await createProgramWithLongShift();
    await program.admin.api.post('/admin/duty-entries/verify', { entries: [program.entry] });
    await renderApp(program.admin, { route: ROUTE_NAMES.hourVerification });
    await pressControl('tab', 'Verified');
    await pressButton(/· 30 h/);

    await pressButton('Undo verification');

    await waitForEntry(program, { status: 'pending' });
  });

  test('names the person whose entry is being rejected', async () => {
    await openRejectionSheet();

    expect(await screen.findByText(/^Ana Rivera · .* 30 h/)).toBeOnTheScreen();
  });

  test('asks for a reason before rejecting an entry', async () => {
    await openRejectionSheet();

    await pressButton('Reject hours');

    expect(await screen.findByText('Say what needs to change')).toBeOnTheScreen();
  });

  test('rejects an entry with a reason', async () => {
    const program = await openRejectionSheet();

    await enterText('Reason', 'You left at noon');
    await pressButton('Reject hours');

    await waitForEntry(program, { status: 'rejected', rejectionReason: 'You left at noon' });
  });

  test('lists who has logged no hours in the last seven days', async () => {
    const { admin, addTrainee } = await createProgramWithLongShift();
    await addTrainee('Li Wen');
    await renderApp(admin, { route: ROUTE_NAMES.hourVerification });

    await pressControl('tab', 'No hours');

    expect(await screen.findByText('Li Wen')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Rivera')).not.toBeOnTheScreen();
  });
});

describe('duty rules', () => {
  test('applies a changed limit to logged hours', async () => {
    const { admin } = await createProgramWithLongShift();
    await renderApp(admin, { route: ROUTE_NAMES.dutyRules });

    await enterText('Longest shift, in hours', '30');
    await pressButton('Save');

    await screen.findByText('Duty rules saved');
    expect((await admin.api.get('/admin/violations')).items).toEqual([]);
  });

  test.each([
    ['', 'Enter a whole number'],
    ['0', 'Enter a number from 1 to 26'],
  ])('refuses "%s" weeks with "%s"', async (text, message) => {
    const { admin } = await createTraineeProgram();
    await renderApp(admin, { route: ROUTE_NAMES.dutyRules });

    await enterText('Weeks to average over', text);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});
