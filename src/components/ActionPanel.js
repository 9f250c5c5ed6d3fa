import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

/** The dark brand panel with the one most urgent `action`, a `{ label, icon, onPress }`. */
export function ActionPanel({ eyebrow, title, subtitle, action }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" wrap style={styles.panel}>
      <Column accessible gap="none" style={styles.text}>
        <AppText variant="overline" color="onPanelAccent">
          {eyebrow}
        </AppText>
        <AppText variant="section" color="onFill" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="onPanelMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      {action && <Button isSmall {...action} />}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  panel: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.panel },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
