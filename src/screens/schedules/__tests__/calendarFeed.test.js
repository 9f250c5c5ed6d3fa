import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test('turns the calendar feed on and shares its address', async () => {
  const { trainee } = await createTraineeProgram();
  const { device } = await renderApp(trainee, { route: ROUTE_NAMES.calendarFeed });

  await pressButton('Turn on');
  await pressButton('Share or copy address');

  const { url } = await trainee.api.get('/calendar-feed');
  expect(device.shareSheet.shareText).toHaveBeenCalledWith(url);
});

test('turns the calendar feed off after confirmation', async () => {
  const { trainee } = await createTraineeProgram();
  await trainee.api.post('/calendar-feed');
  await renderApp(trainee, { route: ROUTE_NAMES.calendarFeed });

  await pressButton('Turn off');
  await confirmDialog('Turn off');

  await screen.findByRole('button', { name: 'Turn on' });
  expect(await trainee.api.get('/calendar-feed')).toEqual({ url: null });
});
