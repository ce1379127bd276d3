import { FORMAT_NAMES, type TagFormat } from '@domain/tags';

import { drawCode } from './drawCode';
import { LABEL_STOCK, type Paper } from './labelStock';

// All in millimetres. A module is a whole number of dots on a 200 dpi printer.
const DOT = 25.4 / 200;
const FINEST_MODULE_DOTS = 3;
/** Kept clear at a label's edge, since sheets never feed quite true. */
const LABEL_PADDING = 2;

/** Blank modules on each side, at or above what each standard asks for. */
const QUIET_ZONE: Record<TagFormat, number> = {
  qr: 4,
  'data-matrix': 2,
  aztec: 2,
  'code-128': 10,
};

export interface Label {
  tag: string;
  svg: string;
  /** A bar code lies above its tag, and a square code beside it. */
  isBarCode: boolean;
  width: number;
  height: number;
  quietZone: number;
  fontSize: number;
}

interface Misfit {
  tag: string;
  problem: string;
}

/** Brings in the code library, which is large: import this on first use. */
export function fitLabel(
  tag: string,
  format: TagFormat,
  paper: Paper,
): Label | Misfit {
  const code = drawCode(tag, format);
  if (!code)
    return {
      tag,
      problem: `${FORMAT_NAMES[format]} can’t carry accented or non-Latin letters.`,
    };

  const { label } = LABEL_STOCK[paper];
  const isBarCode = format === 'code-128';
  const room = (isBarCode ? label.width : label.height) - 2 * LABEL_PADDING;
  const dots = Math.floor(room / (code.modules + 2 * QUIET_ZONE[format]) / DOT);
  if (dots < FINEST_MODULE_DOTS)
    return {
      tag,
      problem: `As ${FORMAT_NAMES[format]} it would print too fine to scan.`,
    };

  const module = Math.min(dots, isBarCode ? 4 : 12) * DOT;
  const width = code.modules * module;
  return {
    tag,
    svg: code.svg,
    isBarCode,
    width,
    height: isBarCode ? 16 : width,
    quietZone: QUIET_ZONE[format] * module,
    fontSize: Math.max(4, Math.min(isBarCode ? 6 : 8, 90 / tag.length)),
  };
}
