import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { QuickPickField } from './QuickPickField';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ControlledField } from '../../../components/ControlledField';
import { DateChips } from '../../../components/DateFields';
import { MIN_DATE } from '../../../constants/limits';
import { logStrings } from '../../../i18n/logs';
import { buildOptions } from '../../../utils/collections';
import { formatApiDate } from '../../../utils/dates';
import { formatShortName } from '../../../utils/people';
import { useSupervisorOptions } from '../hooks/useSupervisorOptions';

const AGE_BAND_OPTIONS = buildOptions({ ...logStrings.ageBands, ...logStrings.shortAgeBands });
const NO_SUPERVISOR_OPTION = { value: null, label: logStrings.none, icon: 'remove-outline' };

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

function countShortNames(options) {
  const counts = new Map();
  for (const { label } of options) {
    const shortName = formatShortName(label);
    counts.set(shortName, (counts.get(shortName) ?? 0) + 1);
  }
  return counts;
}

export function SupervisorField({ control, recentLogs }) {
  const { options: facultyOptions, query } = useSupervisorOptions();
  const supervisorId = useWatch({ control, name: 'supervisorId' });
  const options = [NO_SUPERVISOR_OPTION, ...facultyOptions];
  const shortNameCounts = useMemo(() => countShortNames(facultyOptions), [facultyOptions]);

  function checkAvailability(id) {
    const isAvailable = !query.data || options.some((option) => option.value === id);
    return isAvailable || logStrings.supervisorUnavailable;
  }

  function getUnambiguousName({ label }) {
    const shortName = formatShortName(label);
    return shortNameCounts.get(shortName) === 1 ? shortName : label;
  }

  return (
    <ControlledField
      control={control}
      name="supervisorId"
      rules={{ validate: checkAvailability }}
      component={QuickPickField}
      label={logStrings.supervisor}
      hint={!supervisorId && logStrings.noSupervisorHint}
      options={options}
      recentValues={recentLogs.map((log) => log.supervisorId)}
      getChipLabel={getUnambiguousName}
    />
  );
}
