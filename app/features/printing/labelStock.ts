/** Sheets of 14 labels, two across, as stationers sell them. In millimetres. */
export const LABEL_STOCK = {
  A4: {
    product: 'Avery L7163',
    paper: { width: 210, height: 297 },
    label: { width: 99.1, height: 38.1 },
    gutter: 2.5,
  },
  Letter: {
    product: 'Avery 5162',
    paper: { width: 215.9, height: 279.4 },
    label: { width: 101.6, height: 33.87 },
    gutter: 4.76,
  },
};

export const COLUMNS = 2;
export const ROWS = 7;
export const LABELS_PER_SHEET = COLUMNS * ROWS;

export type Paper = keyof typeof LABEL_STOCK;

export function paperInPoints(paper: Paper) {
  const { width, height } = LABEL_STOCK[paper].paper;
  const points = (millimetres: number) => Math.round((millimetres * 72) / 25.4);
  return { width: points(width), height: points(height) };
}
