import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTintStyle } from '../hooks/useTintStyle';

/** A tinted explanation inside a page, such as why a record is read-only. */
export function Notice({ tone = 'neutral', icon, title, message, children }) {
  const tintStyle = useTintStyle(tone);
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && title, message);

  return (
    <Column style={[styles.notice, tintStyle]}>
      <Row align="flex-start">
        <Icon name={icon} size={19} color={tone} />
        <Column accessible gap="none" fill>
          <AppText variant="label" color={tone} role={isAlert ? 'alert' : undefined}>
            {title}
          </AppText>
          {Boolean(message) && <AppText variant="caption">{message}</AppText>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.tile },
});
