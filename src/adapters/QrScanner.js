import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Why the camera does not run: the permission dialog is open, the user declined, or the camera
 * failed to start.
 *
 * @typedef {'requesting' | 'denied' | 'failed'} CameraStatus
 */

/**
 * The back camera, reading QR codes. It asks for permission when it mounts.
 *
 * @param {object} props
 * @param {(text: string) => void} props.onScan Called repeatedly while a code stays in view.
 * @param {boolean} props.isTorchOn
 * @param {(status: CameraStatus, recoverCamera?: () => unknown) => import('react').ReactNode} props.renderFallback
 * @param {import('react-native').ViewStyle} props.style
 * @param {import('react').ReactNode} props.children Drawn over the preview.
 */
export function QrScanner({ onScan, isTorchOn, renderFallback, style, children }) {
  const [permission, , reloadPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);

  // The user may come back from the phone's settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') reloadPermission();
    });
    return () => subscription.remove();
  }, [reloadPermission]);

  if (!permission) return renderFallback('requesting');
  if (!permission.granted) return renderFallback('denied', () => Linking.openSettings());
  if (hasMountError) return renderFallback('failed', () => setHasMountError(false));

  return (
    <View style={style}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasMountError(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
