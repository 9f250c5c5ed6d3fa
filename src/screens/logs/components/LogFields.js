import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ControlledField } from '../../../components/ControlledField';
import { DateChips } from '../../../components/DateFields';
import { MIN_DATE } from '../../../constants/limits';
import { logStrings } from '../../../i18n/logs';
import { buildOptions } from '../../../utils/collections';
import { formatApiDate } from '../../../utils/dates';

const AGE_BAND_OPTIONS = buildOptions({ ...logStrings.ageBands, ...logStrings.shortAgeBands });

const DATE_RULES = {
  validate: {
    checkMinDate: (date) => date >= MIN_DATE || logStrings.tooEarlyDate,
    checkMaxDate: (date) => date <= formatApiDate() || logStrings.futureDate,
  },
};

export function LogDateField({ control }) {
  return (
    <ControlledField
      control={control}
      name="date"
      rules={DATE_RULES}
      component={DateChips}
      label={logStrings.date}
      maxDate={formatApiDate()}
    />
  );
}

export function AgeBandField({ control }) {
  return (
    <ControlledField
      control={control}
      name="ageBand"
      rules={{ required: logStrings.ageBandRequired }}
      component={ChoiceGroup}
      label={logStrings.ageBand}
      options={AGE_BAND_OPTIONS}
    />
  );
}
