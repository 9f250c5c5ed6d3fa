import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';

// One long word of a title, at the default text size.
const MIN_TEXT_WIDTH = 104;
// Above this, a long word needs the width of the decorative icon.
const MAX_ICON_FONT_SCALE = 1.7;

/**
 * `leading` replaces the icon tile and `trailing` the chevron; `children` go under the subtitle.
 * `trailing` moves under the text where it would leave the text too little width.
 * With `isChecked` set, the row is a checkbox, or a radio button if `role` says so.
 * A screen reader cannot reach a control in `children`, or with `onPress` in `trailing`.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isChecked,
  onPress,
  children,
  ...touchableProps
}) {
  const fontScale = useFontScale();
  const hasIcon = Boolean(icon) && fontScale <= MAX_ICON_FONT_SCALE;
  const isCheckable = isChecked !== undefined;

  const text = (
    <Column
      accessible={!onPress}
      gap="none"
      fill={!trailing}
      style={trailing && { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
    >
      <AppText variant="bodyStrong" numberOfLines={3}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="textMuted" numberOfLines={3}>
          {subtitle}
        </AppText>
      )}
      {children}
    </Column>
  );

  const content = (
    <>
      {leading ?? (hasIcon && <IconTile icon={icon} tone={tone} />)}
      {trailing ? (
        <Row gap="none" wrap fill style={styles.textAndTrailing}>
          {text}
          {trailing}
        </Row>
      ) : (
        text
      )}
      {isCheckable && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'accent' : 'controlBorder'}
        />
      )}
      {onPress && !trailing && !isCheckable && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isCheckable ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.md,
  },
  textAndTrailing: { columnGap: SPACE.md, rowGap: SPACE.xs },
});
