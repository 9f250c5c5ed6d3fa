import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/designTokens';
import { importStrings } from '../../../i18n/imports';
import { formatApiDate, formatDateRange, formatDateTime, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const ACTION_TONES = {
  error: 'danger',
  delete: 'warning',
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
};

function formatImportPeriod({ startDate, endDate, start, end }) {
  if (startDate) return formatDateRange(startDate, endDate);

  const formatEnd = formatApiDate(start) === formatApiDate(end) ? formatTime : formatDateTime;
  return `${formatDateTime(start)} – ${formatEnd(end)}`;
}

export function PreviewRow({
  row: { rowNumber, action, title, description, period, column, message },
}) {
  const tone = ACTION_TONES[action];
  const location = joinDetails(rowNumber && importStrings.formatRowNumber(rowNumber), column);
  const detailLines = [joinDetails(location, description), period && formatImportPeriod(period)];

  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row align="flex-start" justify="space-between">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <Badge tone={tone} label={importStrings.actions[action]} />
      </Row>
      <AppText variant="caption" color="textMuted">
        {detailLines.filter(Boolean).join('\n')}
      </AppText>
      {Boolean(message) && (
        <AppText variant="captionStrong" color={tone}>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
});
