import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';
import { buildPropertyStyles } from '../utils/styles';

const ALIGNMENTS = ['flex-start', 'center', 'flex-end', 'baseline', 'stretch'];
const JUSTIFICATIONS = [
  'flex-start',
  'center',
  'flex-end',
  'space-between',
  'space-around',
  'space-evenly',
];

/** `gap` is a key of `SPACE`, or "none". `fill` takes the parent's remaining space. */
export function Column({ gap = 'md', align, fill = false, style, ...viewProps }) {
  return (
    <View style={[gapStyles[gap], alignStyles[align], fill && styles.fill, style]} {...viewProps} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  fill = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        justifyStyles[justify],
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays `children` out in equal columns, and with large text in half as many. */
export function Grid({ columnCount: maxColumnCount, gap = 'sm', children }) {
  const columnCount = Math.ceil(maxColumnCount / Math.round(useFontScale()));
  const cells = Children.toArray(children);
  const rowStartIndexes = cells
    .map((_, index) => index)
    .filter((index) => index % columnCount === 0);

  return (
    <Column gap={gap}>
      {rowStartIndexes.map((startIndex) => (
        <Row key={startIndex} gap={gap} align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.fill}>
              {cells[startIndex + columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

function createKeywordStyles(property, keywords) {
  return StyleSheet.create(
    Object.fromEntries(keywords.map((keyword) => [keyword, { [property]: keyword }])),
  );
}

const gapStyles = StyleSheet.create(buildPropertyStyles('gap', SPACE));
const alignStyles = createKeywordStyles('alignItems', ALIGNMENTS);
const justifyStyles = createKeywordStyles('justifyContent', JUSTIFICATIONS);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
