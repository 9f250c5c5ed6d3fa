import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';
import { useTintStyle } from '../hooks/useTintStyle';

// The detail moves under the message when the message would get less width than this.
const MIN_MESSAGE_WIDTH = 100;

/** A status strip. `detail` stands at its end, and names the action if it has one. */
export function Banner({ tone, icon, message, detail, onPress, style }) {
  const tintStyle = useTintStyle(tone);
  const minMessageWidth = MIN_MESSAGE_WIDTH * useFontScale();
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={[styles.banner, tintStyle, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Row wrap fill gap="none" style={styles.text}>
        <AppText
          variant="label"
          color={tone}
          style={[styles.message, { minWidth: minMessageWidth }]}
        >
          {message}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="label" color={tone}>
            {detail}
          </AppText>
        )}
      </Row>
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
  text: { columnGap: SPACE.sm },
  message: { flex: 1 },
});
