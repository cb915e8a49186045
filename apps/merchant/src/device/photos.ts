import { LIMITS } from '@roq/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** The system's own library picker needs no permission, so only the camera can be denied. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<{ uri: string } | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
  return asset ? { uri: asset.uri } : 'cancelled';
}

/** Rewrites any image that the device can read as an upright JPEG of a size fit to upload. */
export async function toUploadableJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded: a picker may report no size, or the size before rotation.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > LIMITS.photoEdge) {
      context.resize({ [image.width >= image.height ? 'width' : 'height']: LIMITS.photoEdge });
      const fullSize = image;
      image = await context.renderAsync();
      fullSize.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    image.release();
    context.release();
  }
}
