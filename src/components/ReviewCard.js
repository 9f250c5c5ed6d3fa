import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { useIsCompact } from '../hooks/useIsCompact';

/** A card about one person's record, with `actions` (buttons) along its foot. */
export function ReviewCard({
  personName,
  title = personName,
  subtitle,
  leading,
  badge,
  actions,
  children,
}) {
  const isCompact = useIsCompact();

  return (
    <Card>
      <Row gap="md">
        {leading ?? <Avatar name={personName} />}
        <Column accessible gap="none" fill>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </Column>
        {!isCompact && badge}
      </Row>
      {isCompact && Boolean(badge) && <Row>{badge}</Row>}
      {children}
      {actions && <Row wrap>{actions}</Row>}
    </Card>
  );
}
