import { cacheFile } from './files';
import { backsOut, nativeError, oneAtATime, onIos, phone } from './phone';

export const printAsync = oneAtATime(
  () => new Error('Another print request is already in progress'),
  async ({ html, uri, margins }) => {
    if (html && uri) throw new Error('Must provide exactly one of `html` and `uri`');
    // Android answers as its dialog opens, and has no option for margins.
    if (!backsOut()) phone.printed.push({ html, uri, margins: onIos ? margins : undefined });
    else if (onIos) throw nativeError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  },
);

/** The file has a name of the system's choosing. */
export const printToFileAsync = jest.fn(async ({ html = '' } = {}) => ({
  uri: cacheFile('Print', 'pdf', html).uri,
  numberOfPages: 1,
  base64: null,
}));
