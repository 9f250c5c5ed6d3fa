import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test.each([
  [ROUTE_NAMES.signIn, 'Institution code', 'Username'],
  [ROUTE_NAMES.signIn, 'Username', 'Password'],
  [ROUTE_NAMES.setupCode, 'Username', 'Setup code'],
  [ROUTE_NAMES.setupCode, 'Setup code', 'New password'],
])('on %s, the Next key in "%s" focuses "%s"', async (route, label, expectedLabel) => {
  await renderApp(null, { route });

  fireEvent(await screen.findByLabelText(label), 'submitEditing');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe(expectedLabel);
});

test('says offline that signing in needs a connection', async () => {
  const { device } = await renderApp(null);

  device.networkMonitor.setConnected(false);

  expect(await screen.findByText('Signing in needs a connection')).toBeOnTheScreen();
});
