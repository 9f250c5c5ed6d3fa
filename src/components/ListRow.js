import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { SPACE } from '../constants/designTokens';

/**
 * `leading` replaces the icon tile and `trailing` the chevron; `children` go under the subtitle.
 * With `isChecked` set, the row is a checkbox, or a radio button if `role` says so.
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
  const isCheckable = isChecked !== undefined;

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="none" fill>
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
      {trailing}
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
});
