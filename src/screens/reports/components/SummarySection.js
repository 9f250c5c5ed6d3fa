import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';

/** With an `emptyMessage`, shows it in place of `children`. */
export function SummarySection({ title, emptyMessage, children }) {
  return (
    <>
      <SectionHeader title={title} />
      {emptyMessage ? (
        <Card>
          <AppText color="textMuted">{emptyMessage}</AppText>
        </Card>
      ) : (
        children
      )}
    </>
  );
}
