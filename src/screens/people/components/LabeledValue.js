import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';

export function LabeledValue({ label, value }) {
  return (
    <Column gap="none">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong">
        {value}
      </AppText>
    </Column>
  );
}
