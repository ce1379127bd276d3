import {
  azteccode,
  code128,
  datamatrix,
  drawingSVG,
  qrcode,
} from 'bwip-js/browser';

import type { TagFormat } from '@domain/tags';

interface DrawnCode {
  /** Stretches to fill its box, and includes no quiet zone. */
  svg: string;
  /** How many of its finest bars or squares fit across it. */
  modules: number;
}

const ENCODERS = {
  qr: qrcode,
  'data-matrix': datamatrix,
  aztec: azteccode,
  'code-128': code128,
};

/** Nothing, if the format can't carry the tag. */
export function drawCode(
  tag: string,
  format: TagFormat,
): DrawnCode | undefined {
  const isAscii = /^[ -~]*$/.test(tag);
  if (!isAscii && format === 'code-128') return undefined;

  // Unless a code declares UTF-8 (ECI 26), readers guess at its character set.
  const data = isAscii
    ? { text: tag }
    : { text: `^ECI000026${tag.replaceAll('^', '^^')}`, parsefnc: true };
  const svg = ENCODERS[format](
    { bcid: format, scale: 1, ...data },
    drawingSVG(),
  );
  const width = Number(/viewBox="0 0 (\d+)/.exec(svg)?.[1]);
  return {
    svg: svg.replace('<svg ', '<svg preserveAspectRatio="none" '),
    modules: format === 'code-128' ? width : width / 2,
  };
}
