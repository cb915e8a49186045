import { Asset } from 'expo-asset';

/** Points expo-camera's decoder at this server's copy, in place of the CDN that it would use. */
export async function prepareCodeReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

const overrides = {
  locateFile: (): string => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri,
};
