import { startTransition, useOptimistic, useState } from 'react';
import { TextInput } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import {
  CONTROL_HEIGHT,
  MAX_FONT_SCALE,
  RADIUS,
  SPACE,
  TEXT_VARIANTS,
} from '../constants/designTokens';
import { useDesignTokens } from '../hooks/useDesignTokens';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

/** Without a visible `label`, pass `aria-label`. `onChange` receives the text. */
export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  onChange,
  multiline,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useDesignTokens();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          multiline={multiline}
          // iOS keeps the caret above the keyboard only if the page scrolls and the field does not.
          scrollEnabled={!multiline}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          isPlain
          color="textSecondary"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? commonStrings.hidePassword : commonStrings.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

/** `onChange` must set React state. It runs in a transition, so that results never delay typing. */
export function SearchField({ value, onChange, placeholder = commonStrings.search }) {
  const [text, setText] = useOptimistic(value);

  function changeText(newText) {
    startTransition(() => {
      setText(newText);
      onChange(newText);
    });
  }

  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      placeholder={placeholder}
      value={text}
      onChange={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            isPlain
            color="textMuted"
            icon="close-circle"
            label={commonStrings.clearSearch}
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}

const createStyles = ({ colors, tones }) => ({
  box: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: tones.accent.text },
  invalidBox: { borderColor: tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingRight: SPACE.md,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    color: colors.textPrimary,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 96,
    paddingVertical: SPACE.md,
    lineHeight: TEXT_VARIANTS.input.lineHeight,
    verticalAlign: 'top',
  },
});
