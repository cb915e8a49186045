import { Image } from 'expo-image';

export function forgetPhotos(): void {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
