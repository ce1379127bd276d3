import BarcodeScanning, {
  BarcodeFormat,
} from '@react-native-ml-kit/barcode-scanning';

import type { TagFormat } from '@domain/tags';
import type { TagReader } from '@app/services/scanning';

import { codeOf } from './codeOf';

const FORMATS: Partial<Record<BarcodeFormat, TagFormat>> = {
  [BarcodeFormat.QR_CODE]: 'qr',
  [BarcodeFormat.DATA_MATRIX]: 'data-matrix',
  [BarcodeFormat.AZTEC]: 'aztec',
  [BarcodeFormat.CODE_128]: 'code-128',
};

export const tagReader: TagReader = {
  async read({ uri }) {
    // The library would download a web address.
    if (!uri.startsWith('file://')) {
      throw new Error('Only pictures on this device can be read.');
    }
    const barcodes = await BarcodeScanning.scan(uri);
    return barcodes.flatMap(
      ({ format, value }) => codeOf(FORMATS[format], value) ?? [],
    );
  },
};
