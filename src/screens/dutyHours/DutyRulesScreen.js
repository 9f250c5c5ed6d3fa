import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { LimitField } from './components/LimitField';
import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { Notice } from '../../components/Notice';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { dutyRulesStrings } from '../../i18n/dutyHours';
import { getDutyRulesQuery, updateDutyRules } from '../../services/dutyHoursApi';

const NUMBER_FIELD_NAMES = Object.keys(dutyRulesStrings.fields);

function convertNumberFields(rules, convertValue) {
  const fields = NUMBER_FIELD_NAMES.map((name) => [name, convertValue(rules[name])]);
  return { ...rules, ...Object.fromEntries(fields) };
}

export function DutyRulesScreen() {
  const query = useQuery(getDutyRulesQuery());
  if (query.data) return <DutyRulesForm rules={query.data} />;

  return <QueryFallbackScreen title={dutyRulesStrings.title} query={query} />;
}

function DutyRulesForm({ rules }) {
  const form = useForm({
    values: convertNumberFields(rules, String),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const leaveScreen = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const save = useServerMutation({
    sendRequest: updateDutyRules,
    resources: [RESOURCES.dutyRules],
    form,
    successMessage: dutyRulesStrings.saved,
    onSuccess: () => leaveScreen(),
  });
  const submitForm = form.handleSubmit((values) =>
    save.mutate(convertNumberFields(values, Number)),
  );

  return (
    <Screen
      title={dutyRulesStrings.title}
      footer={<Button label={commonStrings.save} isBusy={save.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <Notice
          tone="info"
          icon="information-circle"
          title={dutyRulesStrings.noticeTitle}
          message={dutyRulesStrings.noticeMessage}
        />
        <SectionHeader title={dutyRulesStrings.averagesSection} />
        <RowGroup>
          <LimitField control={control} name="maxWeeklyAvg" />
          <LimitField control={control} name="daysOffPer7" />
          <LimitField control={control} name="callIntervalNights" />
          <LimitField control={control} name="avgWeeks" />
        </RowGroup>
        <SectionHeader title={dutyRulesStrings.shiftsSection} />
        <RowGroup>
          <LimitField control={control} name="maxShiftHours" />
          <LimitField control={control} name="minRestHours" />
          <LimitField control={control} name="minPostCallRestHours" />
          <ControlledField
            control={control}
            name="isInternMoonlightingAllowed"
            component={SwitchRow}
            label={dutyRulesStrings.internMoonlighting}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
