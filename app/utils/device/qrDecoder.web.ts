import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Without this, expo-camera would fetch the decoder from a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
