import { Column } from './Layout';
import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

export function Card({ style, ...columnProps }) {
  const styles = useStyles(createStyles);
  return <Column style={[styles.card, style]} {...columnProps} />;
}

/** A recessed panel inside a card. */
export function Inset({ gap = 'xs', style, ...columnProps }) {
  const styles = useStyles(createStyles);
  return <Column gap={gap} style={[styles.inset, style]} {...columnProps} />;
}

const createStyles = ({ colors }) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  inset: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
});
