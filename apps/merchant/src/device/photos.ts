import { LIMITS } from '@roq/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

/** A device's JPEG encoder turns what is transparent black. The server puts it on white. */
const MAY_BE_TRANSPARENT = /png|webp|gif/;

/** The system's own library picker needs no permission, so only the camera can be denied. */
export async function pickPhoto(
  source: PhotoSource,
): Promise<PickedPhoto | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType } : 'cancelled';
}

/** Rewrites any image that the device can read as an upright JPEG or PNG of a size fit to upload. */
export async function toUploadable({ uri, mimeType = '' }: PickedPhoto): Promise<string> {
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
    const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({ format, compress: 0.85 })).uri;
  } finally {
    image.release();
    context.release();
  }
}
