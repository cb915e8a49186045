import { cacheFile } from './files';
import { backsOut, nativeError, onIos, phone } from './phone';

export const requestCameraPermissionsAsync = jest.fn(async () => ({
  granted: phone.cameraAllowed,
  status: phone.cameraAllowed ? 'granted' : 'denied',
  canAskAgain: phone.cameraAllowed,
  expires: 'never',
}));

async function pick() {
  if (backsOut()) return { canceled: true, assets: null };
  const format = onIos ? 'heic' : 'jpeg';
  const { uri, size } = cacheFile('ImagePicker', format, phone.photo.bytes ?? 'no image');
  // Either system may give no size.
  const asset = {
    uri,
    type: 'image',
    width: 0,
    height: 0,
    fileSize: size,
    mimeType: `image/${format}`,
  };
  const unset = { assetId: null, fileName: null, base64: null, exif: null, duration: null };
  return { canceled: false, assets: [{ ...asset, ...unset }] };
}

export const launchImageLibraryAsync = jest.fn(pick);
export const launchCameraAsync = jest.fn(async () => {
  if (phone.cameraAllowed) return pick();
  throw onIos
    ? nativeError('ERR_MISSING_CAMERA_PERMISSION', 'Missing camera or camera roll permission')
    : nativeError('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions');
});
