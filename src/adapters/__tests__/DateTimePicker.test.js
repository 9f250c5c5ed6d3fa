import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function NativePicker(props) {
    return <View testID="native-picker" {...props} />;
  };
});

test('confirms the value picked in the platform’s picker', () => {
  const pickedDate = new Date(2027, 0, 15);
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      mode="date"
      title="Date"
      value={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, pickedDate);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[pickedDate]]);
});
