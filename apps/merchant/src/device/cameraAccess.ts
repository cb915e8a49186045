import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { prepareCodeReader } from './codeReader';

type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

async function accessFrom(question: () => Promise<{ granted: boolean }>): Promise<CameraAccess> {
  try {
    if (!(await question()).granted) return 'denied';
    await prepareCodeReader();
    return 'granted';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the camera once, and looks again on each return from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    void accessFrom(Camera.requestCameraPermissionsAsync).then(setAccess);
  }, []);
  useEffect(() => {
    if (access !== 'denied') return;
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void accessFrom(Camera.getCameraPermissionsAsync).then(setAccess);
    });
    return () => returns.remove();
  }, [access]);
  return access;
}
