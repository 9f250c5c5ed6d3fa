import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { learningStrings } from '../../../i18n/learning';
import { formatWeekdayDate } from '../../../utils/dates';

/** `material` is a learning material, or one learner's assignment of it. */
export function LearningTitleCard({ material, badge, children }) {
  return (
    <Card>
      {badge && <Row>{badge}</Row>}
      <Column gap="xs">
        <AppText role="heading" variant="stackTitle">
          {material.title}
        </AppText>
        <Row>
          <Icon name="calendar-outline" size={16} color="textMuted" />
          <AppText variant="caption" color="textMuted">
            {learningStrings.formatDue(formatWeekdayDate(material.dueAt))}
          </AppText>
        </Row>
      </Column>
      {children}
    </Card>
  );
}
