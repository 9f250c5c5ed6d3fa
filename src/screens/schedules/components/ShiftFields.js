import { useWatch } from 'react-hook-form';

import { TIME_RANGE_RULES, TimeRangeField } from './TimeRangeField';
import { ControlledField } from '../../../components/ControlledField';
import { TextField } from '../../../components/TextField';
import { programScheduleStrings } from '../../../i18n/schedules';
import { buildNameRules } from '../../../utils/formRules';
import { ScheduleForecastWarnings } from '../../dutyHours/components/ScheduleForecastWarnings';

/** The fields of the schedule entry form that only clinic and call have. */
export function ShiftFields({ control, editedEntryId }) {
  const [kind, userIds, times] = useWatch({ control, name: ['kind', 'userIds', 'times'] });

  return (
    <>
      <ControlledField
        control={control}
        name="title"
        rules={buildNameRules(programScheduleStrings.titleRequired)}
        component={TextField}
        label={programScheduleStrings.entryTitle}
        placeholder={programScheduleStrings.titlePlaceholders[kind]}
      />
      <ControlledField
        control={control}
        name="times"
        rules={TIME_RANGE_RULES}
        component={TimeRangeField}
      />
      <ScheduleForecastWarnings
        userIds={userIds}
        kind={kind}
        {...times}
        excludedEntryId={editedEntryId}
      />
    </>
  );
}
