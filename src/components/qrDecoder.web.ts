import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Points the scanner at our own copy of its decoder, which it would otherwise fetch from a CDN. */
export const prepareQrDecoder = () => prepareZXingModule({ overrides });
