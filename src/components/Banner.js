import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';

/** A one-line status strip. `detail` stands at its end, and names the action if it has one. */
export function Banner({ tone, icon, message, detail, onPress, style }) {
  const tintStyle = useTintStyle(tone);
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={[styles.banner, tintStyle, style]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="label" color={tone}>
          {detail}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
});
