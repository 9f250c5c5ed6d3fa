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
import { buildOptions } from '../../../utils/collections';
import { formatApiDate, formatWeekdayDate, listWeekDates } from '../../../utils/dates';
import { formatHours, formatShiftSpan, getShiftHours } from '../../../utils/dutyHours';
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
  sumHours,
} from '../shifts';

const SHIFT_TYPE_OPTIONS = buildOptions(dutyStrings.shiftTypes);

function buildDefaultValues(initialShift, entries) {
  const pattern = initialShift ? getShiftPattern(initialShift) : findUsualPattern(entries);
  return { date: formatApiDate(initialShift?.start), ...pattern, dayIndexes: [] };
}

function buildShifts({ date, dayIndexes, ...pattern }) {
  if (dayIndexes.length === 0) return [buildShift(date, pattern)];

  return listWeekDates(date)
    .filter((_weekDate, index) => dayIndexes.includes(index))
    .map((weekDate) => buildShift(weekDate, pattern));
}

function findOverlappingShift(values, otherEntries) {
  return buildShifts(values).find((shift, index, shifts) =>
    hasOverlap(shift, [...otherEntries, ...shifts.slice(0, index)]),
  );
}

function findTimesError(values, otherEntries) {
  const durationError = buildShifts(values).map(findDurationError).find(Boolean);
  if (durationError || values.dayIndexes.length > 0) return durationError;

  return findOverlappingShift(values, otherEntries) && dutyStrings.overlap;
}

function findDaysError(values, otherEntries) {
  if (values.dayIndexes.length === 0) return undefined;

  const shift = findOverlappingShift(values, otherEntries);
  return shift && dutyStrings.formatDayOverlap(formatWeekdayDate(shift.start));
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
