import { cacheFile } from './files';
import { backsOut, nativeError, oneAtATime, onIos, phone } from './phone';

// Android's own name for a CSV file's type is not the standard one.
const TYPES = {
  csv: onIos ? 'text/csv' : 'text/comma-separated-values',
  tsv: 'text/tab-separated-values',
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const getDocumentAsync = oneAtATime(
  () => nativeError('ERR_PICKING_IN_PROGRESS', 'Different document picking in progress.'),
  async ({ type = '*/*' } = {}) => {
    const { name, content } = phone.document;
    const extension = name.split('.').at(-1);
    const mimeType = TYPES[extension] ?? 'application/octet-stream';
    const wanted = ['*/*', mimeType, mimeType.replace(/\/.*/, '/*')];
    // A file of another type is greyed out, so the user can only leave.
    const offered = [type].flat().some((each) => wanted.includes(each));
    if (backsOut() || !offered) return { canceled: true, assets: null };
    // The copy does not keep the name, and only a browser adds `file`.
    const { uri, size } = cacheFile('DocumentPicker', extension, content);
    return { canceled: false, assets: [{ uri, name, size, mimeType, lastModified: Date.now() }] };
  },
);
