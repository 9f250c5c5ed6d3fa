import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { useDesignTokens } from '../hooks/useDesignTokens';
import { commonStrings } from '../i18n/common';

/**
 * The platform's date or time picker. It is open while it is mounted.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} props.title
 * @param {Date} props.value
 * @param {Date} [props.minimumDate]
 * @param {Date} [props.maximumDate]
 * @param {(value: Date) => void} props.onConfirm
 * @param {() => void} props.onCancel
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

function AndroidDialog({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  // The native dialog resets the user's choice whenever its props change, so it gets them once.
  const [pickerProps] = useState({
    mode,
    value,
    minimumDate,
    maximumDate,
    onValueChange: (_event, pickedValue) => onConfirm(pickedValue),
    onDismiss: onCancel,
  });
  return <NativeDateTimePicker {...pickerProps} />;
}

function IosSheet({ mode, title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { colors, isDark } = useDesignTokens();
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label={commonStrings.done} onPress={() => onConfirm(pickedValue)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, newValue) => setPickedValue(newValue)}
        accentColor={colors.buttonFill}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </BottomSheet>
  );
}
