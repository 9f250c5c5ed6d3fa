import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { RepeatDaysField } from './RepeatDaysField';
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
import { buildOptions } from '../../../utils/collections';
import { formatApiDate, formatWeekdayDate } from '../../../utils/dates';
import { formatHours, formatShiftInstant, getShiftHours } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { useDutyEntries } from '../hooks/useDutyRecords';
import { useShiftLogging } from '../hooks/useShiftLogging';
import {
  buildShift,
  findDurationError,
  findUsualPattern,
  getShiftPattern,
  hasOverlap,
  isCounted,
  listWeekDates,
  sumHours,
} from '../shifts';

const SHIFT_TYPE_OPTIONS = buildOptions(dutyStrings.shiftTypes);

function buildDefaultValues(initialShift, entries) {
  const pattern = initialShift ? getShiftPattern(initialShift) : findUsualPattern(entries);
  return { date: formatApiDate(initialShift?.start), ...pattern, repeatDayIndexes: [] };
}

function buildShifts(values) {
  return listWeekDates(values.date)
    .filter((date, index) => date === values.date || values.repeatDayIndexes.includes(index))
    .map((date) => buildShift(date, values));
}

function findTimesError(values, otherEntries) {
  const shift = buildShift(values.date, values);
  return (
    findDurationError(shift) ?? (hasOverlap(shift, otherEntries) ? dutyStrings.overlap : undefined)
  );
}

function findRepeatError(values, otherEntries) {
  if (findTimesError(values, otherEntries)) return undefined;

  const overlappingShift = buildShifts(values).find((shift, index, shifts) =>
    hasOverlap(shift, [...otherEntries, ...shifts.slice(0, index)]),
  );
  return (
    overlappingShift && dutyStrings.formatRepeatOverlap(formatWeekdayDate(overlappingShift.start))
  );
}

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
          <Button
            label={commonStrings.save}
            isBusy={formState.isSubmitting}
            onPress={() => submitForm().catch(showError)}
          />
        </>
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="date"
          rules={{ deps: ['times', 'repeatDayIndexes'] }}
          component={DateChips}
          label={dutyStrings.date}
        />
        <ControlledField
          control={control}
          name="times"
          rules={{
            deps: ['repeatDayIndexes'],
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
            name="repeatDayIndexes"
            rules={{
              validate: (_dayIndexes, formValues) => findRepeatError(formValues, otherEntries),
            }}
            component={RepeatDaysField}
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
    shifts.length === 1
      ? dutyStrings.formatSpan(
          formatShiftInstant(firstShift.start),
          formatShiftInstant(firstShift.end),
        )
      : dutyStrings.formatShiftCount(shifts.length);

  return (
    <AppText variant="captionStrong" color="textSecondary" isCentered aria-live="polite">
      {joinDetails(description, formatHours(sumHours(shifts)))}
    </AppText>
  );
}
