import bwip from 'bwip-js';
import { PNG } from 'pngjs';

export const BWIP_NAMES = {
  QR: 'qrcode',
  'Data Matrix': 'datamatrix',
  Aztec: 'azteccode',
  'Code 128': 'code128',
};

/** A 640 × 480 picture with the given [format, text] codes one above another. */
async function scene(...codes) {
  const picture = new PNG({ width: 640, height: 480 });
  picture.data.fill(255);
  let top = 50;
  for (const [bcid, text] of codes) {
    const isLinear = ['code128', 'interleaved2of5'].includes(bcid);
    const code = PNG.sync.read(
      await bwip.toBuffer({
        bcid,
        text,
        scale: 3,
        backgroundcolor: 'FFFFFF',
        ...(isLinear && { height: 12 }),
      }),
    );
    PNG.bitblt(
      code,
      picture,
      0,
      0,
      code.width,
      code.height,
      (640 - code.width) >> 1,
      top,
    );
    top += code.height + 70;
  }
  return picture;
}

export async function photoOf(...codes) {
  return {
    name: 'tag.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(await scene(...codes)),
  };
}

/** One grey frame in the Y4M format, which Chromium can play as its webcam. */
export async function videoOf(...codes) {
  const { width, height, data } = await scene(...codes);
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    data.filter((_, index) => index % 4 === 0),
    Buffer.alloc((width * height) / 2, 128),
  ]);
}
