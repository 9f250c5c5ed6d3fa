import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/ChipGroup';
import { PickerSheet } from '../../../components/PickerSheet';
import { commonStrings } from '../../../i18n/common';
import { logStrings } from '../../../i18n/logs';

const MAX_CHIP_COUNT = 6;

function listChipOptions(options, recentValues, selectedValue) {
  const findOption = (value) => options.find((option) => option.value === value);
  const recentOptions = [...new Set(recentValues)].map(findOption).filter(Boolean);
  const chipOptions = [...new Set([...recentOptions, ...options])].slice(0, MAX_CHIP_COUNT);

  const selectedOption = findOption(selectedValue);
  const isSelectionHidden = selectedOption && !chipOptions.includes(selectedOption);
  return isSelectionHidden ? [selectedOption, ...chipOptions] : chipOptions;
}

/** Offers a few of `options` as chips, `recentValues` first, and all of them in a sheet. */
export function QuickPickField({
  options,
  recentValues,
  getChipLabel = (option) => option.label,
  query,
  emptyMessage,
  ...fieldProps
}) {
  const { label, value, onChange } = fieldProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipOptions = listChipOptions(options, recentValues, value);

  return (
    <>
      <ChipGroup
        options={chipOptions.map((option) => ({
          value: option.value,
          label: getChipLabel(option),
        }))}
        leading={
          <Chip
            icon="search-outline"
            label={commonStrings.all}
            aria-label={logStrings.formatShowAll(label)}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        {...fieldProps}
      />
      {isSheetOpen && (
        <PickerSheet
          title={label}
          options={options}
          query={query}
          emptyMessage={emptyMessage}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
