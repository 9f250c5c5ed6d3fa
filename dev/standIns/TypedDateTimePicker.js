import dayjs from 'dayjs';
import { useState } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TextField } from '../../src/components/TextField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes the date or time as text, where there is no native picker. */
export function TypedDateTimePicker({ mode, title, value, onConfirm, onCancel }) {
  const [text, setText] = useState(dayjs(value).format(FORMATS[mode]));
  const typedValue = dayjs(mode === 'date' ? text : `${dayjs(value).format(FORMATS.date)}T${text}`);
  const isValid = typedValue.format(FORMATS[mode]) === text;

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button label="Set" disabled={!isValid} onPress={() => onConfirm(typedValue.toDate())} />
      }
    >
      <ScrollBody>
        <TextField label={FORMATS[mode]} value={text} onChange={setText} autoFocus />
      </ScrollBody>
    </BottomSheet>
  );
}
