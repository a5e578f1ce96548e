import { prepareZXingModule } from 'barcode-detector';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the browser's decoder would be fetched from a CDN. */
export function prepareDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
}
