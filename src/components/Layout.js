import { Children } from 'react';
import { View } from 'react-native';

import { SPACE } from '../constants/designTokens';

const FILL_STYLE = { flex: 1, minWidth: 0 };

/** `gap` is a key of `SPACE`, or "none". `fill` takes the parent's remaining space. */
export function Column({ gap = 'md', align, fill = false, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: SPACE[gap], alignItems: align }, fill && FILL_STYLE, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...columnProps
}) {
  const rowStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...columnProps} />;
}

/** Lays `children` out in equal columns. */
export function Grid({ columnCount, gap = 'sm', children }) {
  const cells = Children.toArray(children);
  const rowStartIndexes = cells
    .map((_, index) => index)
    .filter((index) => index % columnCount === 0);

  return (
    <Column gap={gap}>
      {rowStartIndexes.map((startIndex) => (
        <Row key={startIndex} gap={gap} align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={FILL_STYLE}>
              {cells[startIndex + columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}
