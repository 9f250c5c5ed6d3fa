import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Column } from './Layout';
import { RowGroupCell } from './RowGroup';
import { SectionHeader } from './SectionHeader';
import { SPACE } from '../constants/designTokens';

// The first render has only about one screen of items. The headers take part of the window.
const WINDOW_HEIGHT_PER_ROW = 100;
const WINDOW_HEIGHT_PER_CARD = 220;
// In screen heights. The default of 21 makes every update render hundreds of rows.
const RENDER_WINDOW_SIZE = 5;

/**
 * A virtualized list. Its items are rows of one card, or with `hasCardItems` cards of their own.
 * Consecutive items with the same `getSectionTitle(item)` form a section.
 */
export function ItemList({
  items,
  renderItem,
  getKey = (item) => item.id,
  getSectionTitle = () => null,
  hasMinorSections = false,
  hasCardItems = false,
  header,
  ...flatListProps
}) {
  const windowHeight = useWindowDimensions().height;
  const heightPerItem = hasCardItems ? WINDOW_HEIGHT_PER_CARD : WINDOW_HEIGHT_PER_ROW;

  function renderCell({ item, index }) {
    const sectionTitle = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== sectionTitle;
    const isLast = index === items.length - 1 || getSectionTitle(items[index + 1]) !== sectionTitle;

    return (
      <View style={(isLast || hasCardItems) && styles.spaced}>
        {isFirst && sectionTitle !== null && (
          <View style={styles.sectionHeader}>
            <SectionHeader title={sectionTitle} isMinor={hasMinorSections} />
          </View>
        )}
        {hasCardItems ? (
          renderItem(item, index)
        ) : (
          <RowGroupCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item, index)}
          </RowGroupCell>
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <Column style={styles.spaced}>{header}</Column> : null}
      initialNumToRender={Math.ceil(windowHeight / heightPerItem)}
      windowSize={RENDER_WINDOW_SIZE}
      // On Android, clipping a cell dismisses its open sheet and takes the focus from its text field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  spaced: { paddingBottom: SPACE.md },
  sectionHeader: { paddingBottom: SPACE.sm },
});
