import { renderComponent } from '../../../tests/support/renderComponent';
import { formatApiDate } from '../../utils/dates';
import { DatePicker } from '../DateFields';

test('opens at the earliest allowed date when the value is before it', () => {
  const DateTimePicker = jest.fn(() => null);

  renderComponent(<DatePicker value="2027-01-04" minDate="2027-02-01" />, { DateTimePicker });

  expect(formatApiDate(DateTimePicker.mock.lastCall[0].value)).toBe('2027-02-01');
});
