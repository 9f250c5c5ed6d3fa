import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { MAX_ID_COUNT } from '../constants/limits';
import { toggleValue } from '../utils/collections';

/** Holds a list's multi-selection. An item that leaves `items` leaves the selection too. */
export function useSelection(items = []) {
  // Null outside selection mode.
  const [chosenIds, setChosenIds] = useState(null);
  const chosenIdSet = new Set(chosenIds);
  const isSelecting = chosenIds !== null && items.length > 0;
  const stopSelecting = () => setChosenIds(null);

  // Back, by button, swipe or Android's key, leaves selection mode before it leaves the screen.
  usePreventRemove(isSelecting, stopSelecting);

  /** Returns the props that turn the item's `ListRow` into a checkbox in selection mode. */
  function getRowProps(item) {
    if (!isSelecting) return {};

    const toggleItem = () => setChosenIds((ids) => toggleValue(ids, item.id));
    return { isChecked: chosenIdSet.has(item.id), onPress: toggleItem, trailing: null };
  }

  return {
    isSelecting,
    selectedItems: items.filter((item) => chosenIdSet.has(item.id)),
    getRowProps,
    startSelecting: () => setChosenIds([]),
    selectAll: () => setChosenIds(items.slice(0, MAX_ID_COUNT).map((item) => item.id)),
    stopSelecting,
  };
}
