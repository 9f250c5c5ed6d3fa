import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { RADIUS } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

export function IconButton({
  icon,
  label,
  color = 'textPrimary',
  isPlain = false,
  children,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.circle]}
      {...touchableProps}
    >
      <Icon name={icon} size={21} color={color} />
      {children}
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
