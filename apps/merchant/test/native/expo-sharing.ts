import { bytesAt, fileExists } from './files';
import { nativeError, oneAtATime, onIos, phone } from './phone';

export const isAvailableAsync = async () => true;

/** Neither system says whether the user shared the file or closed the sheet. */
export const shareAsync = oneAtATime(
  () => nativeError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.'),
  async (uri, { mimeType } = {}) => {
    if (!fileExists(uri)) {
      throw onIos
        ? nativeError('ERR_FILE_PERMISSION', "You don't have access to the provided file")
        : nativeError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    }
    const name = decodeURIComponent(uri.split('/').at(-1));
    phone.shared.push({ name, mimeType, text: (await bytesAt(uri)).toString() });
  },
);
