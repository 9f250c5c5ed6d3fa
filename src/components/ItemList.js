import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Column } from './Layout';
import { RowGroupCell } from './RowGroup';
import { SectionHeader } from './SectionHeader';
import { SPACE } from '../constants/designTokens';

// What the screen's title, toolbar and footer or tab bar take of the window.
const ESTIMATED_FRAME_HEIGHT = 180;
const ESTIMATED_ROW_HEIGHT = 74;
const ESTIMATED_CARD_HEIGHT = 170;
// In screen heights. The default of 21 makes every update render hundreds of rows.
const RENDER_WINDOW_SIZE = 5;

/**
 * A virtualized list. Its items are rows of one card, or with `hasCardItems` cards of their own.
 * Consecutive items with the same `getSectionTitle(item)` form a section.
 * The first render has one screenful of items, counted from the estimated heights.
 */
export function ItemList({
  items,
  renderItem,
  getKey = (item) => item.id,
  getSectionTitle = () => null,
  hasMinorSections = false,
  hasCardItems = false,
  header,
  estimatedHeaderHeight = 0,
  estimatedItemHeight = hasCardItems ? ESTIMATED_CARD_HEIGHT : ESTIMATED_ROW_HEIGHT,
  ...flatListProps
}) {
  const windowHeight = useWindowDimensions().height;
  const visibleHeight = windowHeight - ESTIMATED_FRAME_HEIGHT - estimatedHeaderHeight;

  function renderCell({ item, index }) {
    const sectionTitle = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== sectionTitle;
    const isLast = index === items.length - 1 || getSectionTitle(items[index + 1]) !== sectionTitle;

    return (
      <>
        {isFirst && sectionTitle !== null && (
          <View style={styles.sectionHeader}>
            <SectionHeader title={sectionTitle} isMinor={hasMinorSections} />
          </View>
        )}
        {hasCardItems ? (
          <View style={styles.spaced}>{renderItem(item, index)}</View>
        ) : (
          <RowGroupCell isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
            {renderItem(item, index)}
          </RowGroupCell>
        )}
      </>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      initialNumToRender={Math.max(Math.ceil(visibleHeight / estimatedItemHeight), 1)}
      windowSize={RENDER_WINDOW_SIZE}
      // On Android, clipping a cell dismisses its open sheet and takes the focus from its text field.
      removeClippedSubviews={false}
      // Lets a hardware keyboard scroll a list that has no control.
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  spaced: { paddingBottom: SPACE.md },
  lastRow: { marginBottom: SPACE.md },
  sectionHeader: { paddingBottom: SPACE.sm },
});
