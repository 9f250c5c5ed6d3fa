import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';

// A badge shares its row with a title, which needs the width more at large text sizes.
const MAX_BADGE_FONT_SCALE = 1.4;

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }) {
  const tintStyle = useTintStyle(tone);

  return (
    <Row gap="xs" style={[styles.badge, tintStyle]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone} maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
