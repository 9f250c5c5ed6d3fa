import { useState } from 'react';

import { Chip } from './ChipGroup';
import { FieldButton } from './FieldButton';
import { PickerSheet } from './PickerSheet';
import { commonStrings } from '../i18n/common';

const MAX_LISTED_LABEL_COUNT = 2;

function formatSelection({ options, value }) {
  const selectedValues = new Set([value].flat());
  const labels = options
    .filter((option) => selectedValues.has(option.value))
    .map((option) => option.label);

  // One name leaves room for the count, which the field would otherwise cut off.
  return labels.length > MAX_LISTED_LABEL_COUNT
    ? commonStrings.formatMoreCount(labels[0], labels.length - 1)
    : labels.join(', ');
}

/** A form field that opens a `PickerSheet`, and takes that sheet's props. */
export function PickerField({ label, hint, error, icon, placeholder, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        error={error}
        icon={icon}
        placeholder={placeholder}
        text={formatSelection(sheetProps)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet title={label} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}

/** A filter chip that opens a `PickerSheet`. A null `value` stands for `allLabel`. */
export function PickerChip({ allLabel, options, value, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = [{ value: null, label: allLabel }, ...options];

  return (
    <>
      <Chip
        label={formatSelection({ options, value }) || allLabel}
        accessibilityHint={commonStrings.filterHint}
        trailingIcon="chevron-down"
        isFilter
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          options={allOptions}
          value={value}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}
