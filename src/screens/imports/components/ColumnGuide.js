import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Inset } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { importStrings } from '../../../i18n/imports';
import { fetchImportSample } from '../../../services/importsApi';
import { useShareCsv } from '../hooks/useShareCsv';

export function ColumnGuide({ kind }) {
  const { hint, columns, optionalColumns } = importStrings.kinds[kind];
  const shareCsv = useShareCsv();
  const shareSampleMutation = useServerMutation({
    sendRequest: fetchImportSample,
    onSuccess: ({ csv }, sampleKind) =>
      shareCsv(importStrings.formatSampleFileName(importStrings.kinds[sampleKind].title), csv),
  });

  return (
    <Card>
      <AppText color="textSecondary">{hint}</AppText>
      <Inset gap="sm">
        <AppText role="heading" variant="overline" color="textMuted">
          {importStrings.columns}
        </AppText>
        {[...columns, { name: importStrings.optional, hint: optionalColumns }].map((column) => (
          <Column key={column.name} gap="none">
            <AppText variant="label">{column.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {column.hint}
            </AppText>
          </Column>
        ))}
      </Inset>
      <Button
        isSmall
        variant="tonal"
        icon="share-outline"
        label={importStrings.shareSample}
        isBusy={shareSampleMutation.isPending}
        onPress={() => shareSampleMutation.mutate(kind)}
      />
    </Card>
  );
}
