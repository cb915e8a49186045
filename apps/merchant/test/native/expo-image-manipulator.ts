import { cacheFile, fileExists } from './files';
import { nativeError, phone } from './phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** It tracks the size, and passes the bytes on as they are. */
function manipulate(uri: string) {
  const { width, height, bytes } = phone.photo;
  let scale = 1;
  const context = {
    resize(to) {
      scale = to.width ? to.width / width : to.height / height;
      return context;
    },
    release() {},
    async renderAsync() {
      if (!bytes || !fileExists(uri))
        throw nativeError('ERR_IMAGE_LOADING_FAILED', 'Could not load the image');
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      let released = false;
      return {
        ...size,
        release: () => void (released = true),
        async saveAsync({ format }) {
          if (released) throw new Error('Cannot use shared object that was already released');
          phone.savedPhotos.push({ ...size, format });
          return { ...size, uri: cacheFile('ImageManipulator', 'jpg', bytes).uri, base64: null };
        },
      };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
