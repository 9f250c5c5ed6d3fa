import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';

/** A row for something that arrived at a `time`. With `unreadLabel`, it stands out as unread. */
export function InboxRow({ leading, title, subtitle, preview, time, unreadLabel, onPress }) {
  const isUnread = Boolean(unreadLabel);
  const hasLargeText = useFontScale() > 1;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Column gap="none" fill>
        <Row align="baseline" justify="space-between" wrap={hasLargeText} style={styles.titleLine}>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {time}
          </AppText>
        </Row>
        <Row>
          <Column gap="none" fill>
            {Boolean(subtitle) && (
              <AppText variant="captionStrong" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {preview}
            </AppText>
          </Column>
          {isUnread && <Badge tone="accent" label={unreadLabel} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, paddingVertical: SPACE.md },
  titleLine: { rowGap: 0 },
  time: { flexShrink: 0 },
});
