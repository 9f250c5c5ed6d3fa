// Replaces the native side of expo-camera. Its permission hook stays the real one.
import { createPermissionHook } from 'expo';
import { View } from 'react-native';

export const CAMERA_PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

/** The system's answer, both to a permission request and to a check. */
export const getCameraPermission = jest.fn();

export const useCameraPermissions = createPermissionHook({
  getMethod: getCameraPermission,
  requestMethod: getCameraPermission,
});

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
