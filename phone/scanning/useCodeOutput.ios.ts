import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import { type Code, TAG_FORMATS } from '@domain/tags';

import { codeOf } from './codeOf';

// iOS sees only the types it is asked for, and the app names unsupported ones.
const TYPES: ScannedObjectType[] = [
  ...TAG_FORMATS,
  'codabar',
  'code-39',
  'code-93',
  'ean-8',
  'ean-13',
  'gs1-data-bar',
  'gs1-data-bar-expanded',
  'gs1-data-bar-limited',
  'interleaved-2-of-5',
  'itf-14',
  'micro-pdf-417',
  'micro-qr',
  'pdf-417',
  'upc-e',
];

const formatOf = (type: ScannedObjectType) =>
  TAG_FORMATS.find(format => format === type);

export function useCodeOutput(onFrame: (codes: Code[]) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: objects =>
      onFrame(
        objects
          .filter(isScannedCode)
          .flatMap(({ type, value }) => codeOf(formatOf(type), value) ?? []),
      ),
  });
}
