import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useTintStyle } from '../hooks/useTintStyle';

/** `action` is an optional `{ label, onPress }`. */
export function EmptyState({ icon, tone = 'accent', title, message, action }) {
  const tintStyle = useTintStyle(tone);

  return (
    <Column align="center" style={styles.container}>
      <View style={[styles.circle, tintStyle]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="stackTitle" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  circle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  text: { maxWidth: 300 },
});
