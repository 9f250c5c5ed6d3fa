import { Children, memo } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';

/** A card of rows with dividers, for a few rows. A long list is an `ItemList`. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);

  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupCell>
      ))}
    </View>
  );
}

/** One row's slice of the card, which lets a virtualized list look like a `RowGroup`. */
export function RowGroupCell({ isFirst, isLast, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const Divider = memo(function Divider() {
  return <View style={useStyles(createStyles).divider} />;
});

const createStyles = ({ colors }) => ({
  cell: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstCell: {
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
