import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { QuickPickField } from './QuickPickField';
import { ControlledField } from '../../../components/ControlledField';
import { logStrings } from '../../../i18n/logs';
import { formatShortName } from '../../../utils/people';
import { useSupervisorOptions } from '../hooks/useSupervisorOptions';

const NO_SUPERVISOR_OPTION = { value: null, label: logStrings.none, icon: 'remove-outline' };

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
