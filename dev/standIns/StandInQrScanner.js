import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/ChipGroup';
import { IconButton } from '../../src/components/IconButton';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TextField } from '../../src/components/TextField';
import { SPACE } from '../../src/constants/designTokens';

const STATUS_OPTIONS = ['requesting', 'denied', 'failed'].map((status) => ({
  value: status,
  label: status,
}));

/** Takes a QR code's content as text and simulates each camera status, where there is no camera. */
export function StandInQrScanner({ onScan, renderFallback, style, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [status, setStatus] = useState(null);
  const [text, setText] = useState('');

  function simulateScan() {
    setIsSheetOpen(false);
    onScan(text);
  }

  function simulateStatus(newStatus) {
    setIsSheetOpen(false);
    setStatus(newStatus);
  }

  if (status) return renderFallback(status, () => setStatus(null));

  return (
    <View style={style}>
      {children}
      <View style={styles.sheetButton}>
        <IconButton
          icon="construct-outline"
          label="Simulate the camera"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <BottomSheet
          title="Camera stand-in"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Scan" onPress={simulateScan} />}
        >
          <ScrollBody>
            <TextField label="QR code content" value={text} onChange={setText} autoFocus />
            <ChipGroup
              wrap
              label="Camera status"
              options={STATUS_OPTIONS}
              onChange={simulateStatus}
            />
          </ScrollBody>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheetButton: { position: 'absolute', bottom: SPACE.md, left: SPACE.md },
});
