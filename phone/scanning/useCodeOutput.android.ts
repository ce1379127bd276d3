import type { CameraOutput } from 'react-native-vision-camera';
import {
  type BarcodeFormat,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { Code, TagFormat } from '@domain/tags';

import { codeOf } from './codeOf';

// Every format, so that the app can name an unsupported one.
const TARGETS: TargetBarcodeFormat[] = ['all-formats'];

const FORMATS: Partial<Record<BarcodeFormat, TagFormat>> = {
  'qr-code': 'qr',
  'data-matrix': 'data-matrix',
  aztec: 'aztec',
  'code-128': 'code-128',
};

export function useCodeOutput(onFrame: (codes: Code[]) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: TARGETS,
    onBarcodeScanned: barcodes =>
      onFrame(
        barcodes.flatMap(
          ({ format, rawValue }) => codeOf(FORMATS[format], rawValue) ?? [],
        ),
      ),
    // One frame has failed, not the camera.
    onError: () => onFrame([]),
  });
}
