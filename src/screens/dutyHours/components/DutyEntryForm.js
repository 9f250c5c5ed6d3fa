import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ShiftDaysField } from './ShiftDaysField';
import { ShiftTimesField } from './ShiftTimesField';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ControlledField } from '../../../components/ControlledField';
import { DateChips } from '../../../components/DateFields';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { RESOURCES } from '../../../constants/resources';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { dutyStrings } from '../../../i18n/dutyHours';
import { formatHours, formatShiftSpan, getShiftHours } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { buildDefaultValues, buildShifts, findDaysError, findTimesError } from '../entryForm';
import { useDutyEntries } from '../hooks/useDutyRecords';
import { useShiftLogging } from '../hooks/useShiftLogging';
import { SHIFT_TYPE_OPTIONS, buildShift, isCounted, sumHours } from '../shifts';

/** Edits `entry`, or logs new entries that start as `suggestion` or else as the usual shift. */
export function DutyEntryForm({ entry, suggestion }) {
  const { syncQueue } = useServices();
  const { showSuccess, showError } = useFeedback();
  const logShifts = useShiftLogging();
  const { records: entries = [] } = useDutyEntries();
  const otherEntries = entries.filter((other) => other.id !== entry?.id && isCounted(other));

  const [baseRevision] = useState(entry?.revision);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildDefaultValues(entry ?? suggestion, entries),
  });
  const values = useWatch({ control });
  const leaveScreen = useLeaveGuard(formState.isDirty);

  async function createEntries() {
    if (await logShifts(buildShifts(values))) leaveScreen();
  }

  async function updateEntry() {
    await syncQueue.saveRecord({
      resource: RESOURCES.dutyEntries,
      id: entry.id,
      baseRevision,
      payload: buildShift(values.date, values),
      preview: { status: VERIFICATION_STATUSES.pending, rejectionReason: null },
    });
    showSuccess(dutyStrings.saved);
    leaveScreen();
  }

  const submitForm = handleSubmit(entry ? updateEntry : createEntries);

  return (
    <Screen
      isModal
      title={entry ? dutyStrings.editTitle : dutyStrings.logHours}
      footer={
        <>
          <ShiftsPreview shifts={buildShifts(values)} />
          <Button label={commonStrings.save} onPress={() => submitForm().catch(showError)} />
        </>
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="date"
          rules={{ deps: ['times', 'dayIndexes'] }}
          component={DateChips}
          label={dutyStrings.date}
        />
        <ControlledField
          control={control}
          name="times"
          rules={{
            deps: ['dayIndexes'],
            validate: (_times, formValues) => findTimesError(formValues, otherEntries),
          }}
          component={ShiftTimesField}
        />
        <ControlledField
          control={control}
          name="shiftType"
          component={ChoiceGroup}
          label={dutyStrings.shiftType}
          options={SHIFT_TYPE_OPTIONS}
        />
        {!entry && (
          <ControlledField
            control={control}
            name="dayIndexes"
            rules={{
              validate: (_dayIndexes, formValues) => findDaysError(formValues, otherEntries),
            }}
            component={ShiftDaysField}
            date={values.date}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function ShiftsPreview({ shifts }) {
  const [firstShift] = shifts;
  if (getShiftHours(firstShift) <= 0) return null;

  const description =
    shifts.length === 1 ? formatShiftSpan(firstShift) : dutyStrings.formatShiftCount(shifts.length);

  return (
    <AppText variant="captionStrong" color="textSecondary" isCentered aria-live="polite">
      {joinDetails(description, formatHours(sumHours(shifts)))}
    </AppText>
  );
}
