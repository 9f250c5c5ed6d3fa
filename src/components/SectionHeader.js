import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';
import { SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';

/** `action` is an optional `{ label, onPress }`. `isMinor` gives the small uppercase style. */
export function SectionHeader({ title, action, isMinor = false }) {
  const hasLargeText = useFontScale() > 1;

  return (
    <Row justify="space-between" wrap={hasLargeText} style={styles.header}>
      <AppText
        role="heading"
        variant={isMinor ? 'overline' : 'section'}
        color={isMinor ? 'textMuted' : 'textPrimary'}
      >
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xs, paddingHorizontal: 2 },
  // The target keeps its full height without making the header taller.
  action: { marginVertical: -10 },
});
