import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldFrame';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ label, hint, icon, tone, value, error, onChange, disabled }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={error || hint || undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
        <FieldError message={error} />
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  track: {
    width: 51,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: RADIUS.full,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.buttonFill },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.full, backgroundColor: colors.onFill },
});
