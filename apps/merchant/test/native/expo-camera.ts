import { createElement, useEffect } from 'react';
import { View } from 'react-native';
import { requestCameraPermissionsAsync } from './expo-image-picker';
import { onIos, phone } from './phone';

export const Camera = {
  requestCameraPermissionsAsync,
  getCameraPermissionsAsync: requestCameraPermissionsAsync,
};

let mounted;

export function CameraView(props) {
  useEffect(() => {
    mounted = props;
    return () => void (mounted = undefined);
  });
  return createElement(View, { testID: props.testID });
}

/** One frame with this QR code in it. False when no camera is reading. */
export function showCode(data: string) {
  const origin = { x: 0, y: 0 };
  const place = { cornerPoints: [origin], bounds: { origin, size: { width: 1, height: 1 } } };
  const frame = { type: 'qr', data, ...place, ...(!onIos && { raw: data, target: 1 }) };
  if (!mounted || !phone.cameraAllowed) return false;
  void mounted.onBarcodeScanned(frame);
  return true;
}

/** Neither is for good: iOS has started again by itself, and the other app will let go. */
export function interruptCamera() {
  const message = onIos
    ? 'Camera session was reset'
    : 'Camera could not be started, it may be unavailable or in use by another app';
  mounted.onMountError({ message });
}
