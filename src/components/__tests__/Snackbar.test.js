import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { SAFE_AREA_INSETS, renderComponent } from '../../../tests/support/renderComponent';
import { Snackbar } from '../Snackbar';

const UNDO_ACTION = { label: 'Undo', onPress() {} };

let feedbackStore;
let screenReader;

beforeEach(() => {
  jest.useFakeTimers();
  const services = renderComponent(<Snackbar />);
  ({ feedbackStore } = services);
  ({ screenReader } = services.adapters);
});

afterEach(() => jest.useRealTimers());

function showSnackbar(snackbar) {
  return act(async () => feedbackStore.setState({ snackbar }));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getBottomOffset() {
  return StyleSheet.flatten(screen.getByTestId('snackbar').props.style).bottom;
}

test('announces a message again when it is repeated', async () => {
  await showSnackbar({ message: 'Log verified' });

  await showSnackbar({ message: 'Log verified' });

  expect(screenReader.announceMessage.mock.calls).toEqual([['Log verified'], ['Log verified']]);
});

test('announces where its action is', async () => {
  await showSnackbar({ message: 'Shift added', action: UNDO_ACTION });

  expect(screenReader.announceMessage).toHaveBeenCalledWith(
    'Shift added. Undo is at the end of the screen.',
  );
});

test('hides a message after three seconds', async () => {
  await showSnackbar({ message: 'Saved' });

  await advanceTime(3_000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('does not hide a message at the timeout of the one that it replaced', async () => {
  await showSnackbar({ message: 'Saved' });
  await advanceTime(2_000);
  await showSnackbar({ message: 'Deleted' });

  await advanceTime(2_000);

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('keeps an action for as long as a screen reader’s user needs', async () => {
  screenReader.getActionTimeoutMs.mockResolvedValue(30_000);
  await showSnackbar({ message: 'Shift added', action: UNDO_ACTION });

  await advanceTime(29_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('keeps the distance from the keyboard that it has from the bottom inset', async () => {
  const coveredHeight = 300;
  const height = Platform.select({
    ios: coveredHeight,
    android: coveredHeight - SAFE_AREA_INSETS.bottom,
  });
  await showSnackbar({ message: 'Saved' });
  const expectedDistance = getBottomOffset() - SAFE_AREA_INSETS.bottom;

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));

  expect(getBottomOffset() - coveredHeight).toBe(expectedDistance);
});
