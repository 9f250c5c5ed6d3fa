import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { DateField } from '../../components/DateFields';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Row } from '../../components/Layout';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SyncFailureNotice } from '../../components/SyncFailureNotice';
import { RESOURCES } from '../../constants/resources';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLog } from '../../hooks/useLog';
import { useServices } from '../../hooks/useServices';
import { commonStrings } from '../../i18n/common';
import { leaveStrings } from '../../i18n/dutyHours';
import { formatApiDate, formatDateRange } from '../../utils/dates';

export function LeaveFormScreen({ route }) {
  const id = route.params?.id;
  const { query, log: period } = useLog(RESOURCES.leavePeriods, id);
  if (id && !period)
    return <QueryFallbackScreen isModal title={leaveStrings.editTitle} query={query} />;

  return <LeaveForm period={period} />;
}

function LeaveForm({ period }) {
  const { syncQueue } = useServices();
  const { showSuccess, showError } = useFeedback();

  const [baseRevision] = useState(period?.revision ?? 0);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: {
      startDate: formatApiDate(period?.startDate),
      endDate: formatApiDate(period?.endDate),
    },
  });
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const firstDate = useWatch({ control, name: 'startDate' });

  function keepEndAfterStart() {
    const { startDate, endDate } = getValues();
    if (endDate < startDate) setValue('endDate', startDate);
  }

  async function savePeriod(payload) {
    const id = period?.id ?? randomUUID();
    await syncQueue.saveRecord({ resource: RESOURCES.leavePeriods, id, baseRevision, payload });
    showSuccess(leaveStrings.saved);
    leaveScreen();
  }

  const footer = (
    <Row wrap>
      {period && (
        <DeleteRecordButton
          resource={RESOURCES.leavePeriods}
          record={period}
          title={leaveStrings.deleteTitle}
          message={formatDateRange(period.startDate, period.endDate)}
          successMessage={leaveStrings.deleted}
          onDeleted={() => leaveScreen()}
        />
      )}
      <Button
        fill
        label={commonStrings.save}
        onPress={handleSubmit((values) => savePeriod(values).catch(showError))}
      />
    </Row>
  );

  return (
    <Screen isModal title={period ? leaveStrings.editTitle : leaveStrings.logLeave} footer={footer}>
      <ScrollBody gap="lg">
        {period?.syncFailure && (
          <SyncFailureNotice
            recordId={period.id}
            failure={period.syncFailure}
            onDiscarded={() => leaveScreen()}
          />
        )}
        <AppText color="textSecondary">{leaveStrings.explanation}</AppText>
        <ControlledField
          control={control}
          name="startDate"
          rules={{ deps: ['endDate'], onChange: keepEndAfterStart }}
          component={DateField}
          label={leaveStrings.firstDay}
        />
        <ControlledField
          control={control}
          name="endDate"
          rules={{
            validate: (endDate, { startDate }) =>
              endDate >= startDate || leaveStrings.endBeforeStart,
          }}
          component={DateField}
          label={leaveStrings.lastDay}
          minDate={firstDate}
        />
      </ScrollBody>
    </Screen>
  );
}
