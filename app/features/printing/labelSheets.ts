import type { Printout } from '@app/services/files';

import type { Label } from './fitLabel';
import { html, Markup, page } from './html';
import {
  COLUMNS,
  LABEL_STOCK,
  LABELS_PER_SHEET,
  type Paper,
  paperInPoints,
  ROWS,
} from './labelStock';

export function labelSheets(labels: Label[], paperName: Paper): Printout {
  const { paper, label, gutter } = LABEL_STOCK[paperName];
  const top = (paper.height - ROWS * label.height) / 2;
  const left = (paper.width - COLUMNS * label.width - gutter) / 2;
  const css = `
    @page { size: ${paper.width}mm ${paper.height}mm; margin: 0; }
    section { display: grid; grid-template-columns: repeat(${COLUMNS}, ${label.width}mm); grid-auto-rows: ${label.height}mm;
      column-gap: ${gutter}mm; width: ${paper.width}mm; padding: ${top}mm 0 0 ${left}mm; }
    section + section { page-break-before: always; }
    .label { display: flex; align-items: center; justify-content: center; padding: 0 2mm; line-height: 1.2; }
    .bars { flex-direction: column; gap: 1.5mm; }
    .code { flex: none; }`;

  const sheets = [];
  for (let first = 0; first < labels.length; first += LABELS_PER_SHEET) {
    sheets.push(
      html`<section>
        ${labels.slice(first, first + LABELS_PER_SHEET).map(labelMarkup)}
      </section>`,
    );
  }
  return {
    name: 'valise-labels',
    html: page('Tag labels', css, sheets),
    paper: paperInPoints(paperName),
  };
}

function labelMarkup({
  tag,
  svg,
  isBarCode,
  width,
  height,
  quietZone,
  fontSize,
}: Label): Markup {
  const box = `width: ${width}mm; height: ${height}mm; margin: 0 ${quietZone}mm`;
  return html`<div class="label ${isBarCode ? 'bars' : 'square'}">
    <div class="code" style="${box}">${new Markup(svg)}</div>
    <bdi class="tag" style="font-size: ${fontSize}mm">${tag}</bdi>
  </div>`;
}
