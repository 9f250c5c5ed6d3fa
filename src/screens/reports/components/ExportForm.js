import { useForm } from 'react-hook-form';

import { DateRangeFields, getDefaultDateRange, resolveDateRange } from './DateRangeFields';
import { Button } from '../../../components/Button';
import { ControlledField } from '../../../components/ControlledField';
import { FieldFrame } from '../../../components/FieldFrame';
import { Footnote } from '../../../components/Footnote';
import { ListRow } from '../../../components/ListRow';
import { PickerField } from '../../../components/PickerField';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { useFeedback } from '../../../hooks/useFeedback';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { exportStrings } from '../../../i18n/reports';
import { downloadExport } from '../../../services/reportsApi';
import { formatApiDate } from '../../../utils/dates';

const LINE_FEED = '\n'.charCodeAt(0);
const OWN_RECORD_TYPES = ['procedure-logs', 'patient-logs', 'duty-entries'];
const ICONS_BY_RECORD_TYPE = {
  evaluations: 'document-text-outline',
  'procedure-logs': 'medkit-outline',
  'patient-logs': 'pulse-outline',
  'duty-entries': 'time-outline',
  violations: 'warning-outline',
  attendance: 'checkbox-outline',
  'audit-events': 'shield-checkmark-outline',
};

/** Shares the user's own records as CSV, or with `isProgramExport` those of their program. */
export function ExportForm({ title, isProgramExport = false }) {
  const recordTypes = isProgramExport ? Object.keys(ICONS_BY_RECORD_TYPE) : OWN_RECORD_TYPES;
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();
  const form = useForm({
    defaultValues: { records: recordTypes[0], userId: null, ...getDefaultDateRange() },
  });
  const { control } = form;
  const downloadMutation = useServerMutation({
    sendRequest: downloadExport,
    form,
    onSuccess: shareExport,
  });

  function submitForm({ records, userId, ...dateRange }) {
    downloadMutation.mutate({
      records,
      isProgramExport,
      params: { userId, ...resolveDateRange(dateRange) },
    });
  }

  function shareExport(content, { records }) {
    const hasOnlyHeader = content.indexOf(LINE_FEED) === content.length - 1;
    if (hasOnlyHeader) return showError(exportStrings.noRecords);

    const fileName = `${exportStrings.recordTypes[records].title} ${formatApiDate()}.csv`;
    return shareSheet.shareContent({ fileName, mimeType: 'text/csv', content });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <Footnote>{exportStrings.shareHint}</Footnote>
          <Button
            icon="share-outline"
            label={exportStrings.share}
            isBusy={downloadMutation.isPending}
            onPress={form.handleSubmit(submitForm)}
          />
        </>
      }
    >
      <ScrollBody gap="lg">
        {isProgramExport && (
          <ControlledField control={control} name="userId" component={PersonField} />
        )}
        <DateRangeFields control={control} />
        <ControlledField
          control={control}
          name="records"
          component={RecordTypeField}
          recordTypes={recordTypes}
        />
      </ScrollBody>
    </Screen>
  );
}

function PersonField(fieldProps) {
  const { options } = usePeopleOptions({ excludedId: useSession().user.id });

  return (
    <PickerField
      label={exportStrings.person}
      hint={exportStrings.personHint}
      icon="person-outline"
      options={[{ value: null, label: exportStrings.everyone, icon: 'people-outline' }, ...options]}
      {...fieldProps}
    />
  );
}

function RecordTypeField({ recordTypes, value, onChange }) {
  return (
    <FieldFrame label={exportStrings.records}>
      <RowGroup>
        {recordTypes.map((recordType) => (
          <ListRow
            key={recordType}
            role="radio"
            icon={ICONS_BY_RECORD_TYPE[recordType]}
            tone={recordType === value ? 'accent' : 'neutral'}
            isChecked={recordType === value}
            onPress={() => onChange(recordType)}
            {...exportStrings.recordTypes[recordType]}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
