import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { Code, TagFormat } from '@domain/tags';

// Left alone, the library would fetch its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const FORMATS: Partial<Record<string, TagFormat>> = {
  QRCode: 'qr',
  DataMatrix: 'data-matrix',
  Aztec: 'aztec',
  Code128: 'code-128',
};

export async function decode(source: ImageBitmapSource): Promise<Code[]> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!canvas) throw new Error('This browser has no 2D canvas.');
  // A transparent background would otherwise read as black.
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();

  const found = await readBarcodes(canvas.getImageData(0, 0, width, height), {
    textMode: 'Plain',
    tryDenoise: true,
  });
  return found.map(({ symbology, text }) => ({
    format: FORMATS[symbology] ?? 'unsupported',
    value: text,
  }));
}
