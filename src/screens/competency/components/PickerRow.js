import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { commonStrings } from '../../../i18n/common';

/** A `ListRow` that opens a `PickerSheet` with the props in `picker`. */
export function PickerRow({ picker, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        trailing={
          picker.value && (
            <AppText variant="label" color="accent">
              {commonStrings.change}
            </AppText>
          )
        }
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && <PickerSheet onClose={() => setIsOpen(false)} {...picker} />}
    </>
  );
}
