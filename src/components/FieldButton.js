import { Keyboard } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** Looks like a text field, shows the chosen value as `text`, and opens a picker. */
export function FieldButton({
  label,
  hint,
  error,
  icon,
  text,
  placeholder = commonStrings.choose,
  onPress,
}) {
  const styles = useStyles(createStyles);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        accessibilityHint={error || hint || undefined}
        onPress={openPicker}
        style={[styles.box, error && styles.invalidBox]}
      >
        {icon && <Icon name={icon} />}
        <AppText
          variant="input"
          color={text ? 'textPrimary' : 'textMuted'}
          numberOfLines={2}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </FieldFrame>
  );
}

const createStyles = ({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: tones.danger.text },
  text: { flex: 1 },
});
