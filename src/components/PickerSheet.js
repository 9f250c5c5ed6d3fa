import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { Avatar } from './Avatar';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip, ChipRow } from './ChipGroup';
import { EmptyState } from './EmptyState';
import { ItemList } from './ItemList';
import { ListRow } from './ListRow';
import { NoMatchesState } from './NoMatchesState';
import { QueryFallback } from './QueryView';
import { SearchField } from './TextField';
import { commonStrings } from '../i18n/common';
import { toggleValue } from '../utils/collections';
import { filterBySearch, joinDetails } from '../utils/text';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

/**
 * A searchable list of `options`, each `{ value, label, description?, icon?, hasAvatar? }`.
 * With `isMultiple`, `value` is an array, and each of `groups` (`{ label, values }`) selects many
 * options at once. `query` is the options' source, whose states show while there are none.
 * `emptyAction` (`{ label, onPress }`) closes an empty sheet and leads to where options are created.
 * `footer` replaces the Done button of `isMultiple`.
 */
export function PickerSheet({
  title,
  options,
  groups = [],
  query,
  emptyMessage,
  emptyAction,
  isMultiple = false,
  footer,
  value,
  onChange,
  onClose,
}) {
  const [searchText, setSearchText] = useState('');
  const selectedValues = new Set(isMultiple ? value : [value]);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  const matchingOptions = useMemo(
    () =>
      filterBySearch(options, searchText, (option) =>
        joinDetails(option.label, option.description),
      ),
    [options, searchText],
  );

  // Lets `chooseOption` keep one identity, which the memoized rows depend on.
  const latestHandlerRef = useRef(null);
  useLayoutEffect(() => {
    latestHandlerRef.current = (optionValue) => {
      onChange(isMultiple ? toggleValue(value, optionValue) : optionValue);
      if (!isMultiple) onClose();
    };
  });
  const chooseOption = useCallback((optionValue) => latestHandlerRef.current(optionValue), []);

  function runEmptyAction() {
    onClose();
    emptyAction.onPress();
  }

  function renderEmptyState() {
    if (query && !query.data) return <QueryFallback query={query} />;
    if (searchText) return <NoMatchesState onClear={() => setSearchText('')} />;
    return (
      <EmptyState
        icon="list-outline"
        tone="neutral"
        title={commonStrings.noOptionsTitle}
        message={emptyMessage}
        action={emptyAction && { ...emptyAction, onPress: runEmptyAction }}
      />
    );
  }

  const toolbar = (
    <>
      {isSearchable && <SearchField value={searchText} onChange={setSearchText} />}
      {groups.length > 0 && (
        <GroupChips groups={groups} selectedValues={selectedValues} onChange={onChange} />
      )}
    </>
  );

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isTall={isSearchable}
      toolbar={(isSearchable || groups.length > 0) && toolbar}
      footer={
        footer ??
        (isMultiple && (
          <Button label={commonStrings.formatDoneCount(value.length)} onPress={onClose} />
        ))
      }
    >
      <ItemList
        items={matchingOptions}
        getKey={(option) => String(option.value)}
        ListEmptyComponent={renderEmptyState()}
        renderItem={(option) => (
          <OptionRow
            option={option}
            isMultiple={isMultiple}
            isChecked={selectedValues.has(option.value)}
            onChoose={chooseOption}
          />
        )}
      />
    </BottomSheet>
  );
}

const OptionRow = memo(function OptionRow({ option, isMultiple, isChecked, onChoose }) {
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.hasAvatar ? <Avatar name={option.label} /> : undefined}
      isChecked={isChecked}
      onPress={() => onChoose(option.value)}
    />
  );
});

function GroupChips({ groups, selectedValues, onChange }) {
  const isGroupSelected = (group) => group.values.every((value) => selectedValues.has(value));

  function toggleGroup(group) {
    const groupValues = new Set(group.values);
    const otherValues = [...selectedValues].filter((value) => !groupValues.has(value));
    onChange(isGroupSelected(group) ? otherValues : [...otherValues, ...group.values]);
  }

  return (
    <ChipRow>
      {groups.map((group) => (
        <Chip
          key={group.label}
          role="checkbox"
          aria-checked={isGroupSelected(group)}
          label={group.label}
          isSelected={isGroupSelected(group)}
          onPress={() => toggleGroup(group)}
        />
      ))}
    </ChipRow>
  );
}
