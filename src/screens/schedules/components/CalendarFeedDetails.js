import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card, Inset } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { calendarFeedStrings } from '../../../i18n/schedules';

/** The feed's address and how to use it. `children` are the controls under the address. */
export function CalendarFeedDetails({ url, children }) {
  return (
    <>
      <Card gap="sm">
        <Row justify="space-between" wrap>
          <AppText variant="section">{calendarFeedStrings.address}</AppText>
          <Badge tone="success" icon="checkmark" label={calendarFeedStrings.isOn} />
        </Row>
        <Inset>
          <AppText variant="caption" selectable>
            {url}
          </AppText>
        </Inset>
        <AppText variant="caption" color="textMuted">
          {calendarFeedStrings.privacyHint}
        </AppText>
        {children}
      </Card>
      <SectionHeader title={calendarFeedStrings.instructionsTitle} />
      <RowGroup>
        {calendarFeedStrings.instructions.map(({ app, icon, steps }) => (
          <ListRow key={app} icon={icon} title={app} subtitle={steps} />
        ))}
      </RowGroup>
      <Footnote>{calendarFeedStrings.delayHint}</Footnote>
    </>
  );
}
