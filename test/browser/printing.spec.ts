import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { expect, fileOf, test } from './support/clerk';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** Prints to PDF and rasterises at 200 dpi. Gives its text, and the codes read from each page. */
async function onPaper(html, context, name) {
  const path = test.info().outputPath(`${name}.pdf`);
  const printer = await context.newPage();
  await printer.setContent(html);
  await printer.pdf({ path, format: 'A4', preferCSSPageSize: true });
  await printer.close();
  execFileSync('pdftoppm', ['-r', '200', '-png', path, path]);

  const pages = [];
  for (const image of readdirSync(test.info().outputDir).filter(file =>
    file.startsWith(`${name}.pdf-`),
  )) {
    pages.push(
      await readBarcodes(readFileSync(test.info().outputPath(image)), {
        textMode: 'Plain',
      }),
    );
  }
  return { pages, text: execFileSync('pdftotext', [path, '-']).toString() };
}

const PLAIN = [
  ...Array.from({ length: 14 }, (_, index) => `C-${1000 + index}`),
  '0042',
  '<b>&^FNC1',
  'Seventeen-letters',
];
const LONG = 'Long-'.repeat(8);
const ACCENTED = ['Été-行李', '行'.repeat(40)];

for (const format of ['QR', 'Data Matrix', 'Aztec', 'Code 128']) {
  test(`every ${format} label reads back from paper`, async ({
    clerk,
    context,
  }) => {
    const all = [...PLAIN, LONG, ...ACCENTED];
    await clerk.open();
    await clerk.openRow('Import a stock list');
    await clerk.chooseFile(
      'Choose file',
      fileOf(
        'stock.csv',
        `Tag,Type,Litres,Rate\n${all.map(tag => `${tag},cabin,40,5\n`).join('')}`,
      ),
    );
    await clerk.tap(
      'Import 20 cases',
      'Inventory',
      'More',
      'Print labels',
      format,
    );

    for (const paper of ['A4', 'Letter']) {
      await clerk.tap(paper);
      const isLimited = format === 'Code 128';
      if (isLimited) {
        await clerk.tap('Print 20 labels');
        const dialog = clerk.role('dialog', '3 tags can’t be printed');
        for (const words of [
          LONG,
          'too fine to scan',
          ...ACCENTED,
          'can’t carry',
        ])
          await expect(dialog).toContainText(words);
      }
      const { pages, text } = await onPaper(
        await clerk.print(isLimited ? 'Print the rest' : 'Print 20 labels'),
        context,
        paper,
      );
      expect(
        pages
          .flat()
          .map(code => code.text)
          .sort(),
      ).toEqual([...(isLimited ? PLAIN : all)].sort());
      expect(new Set(pages.flat().map(code => code.symbology))).toEqual(
        new Set([format.replace(' ', '').replace('QR', 'QRCode')]),
      );
      expect(pages).toHaveLength(2);
      expect(text).toContain('<b>&^FNC1');
    }
  });
}

test('the agreement holds the whole rental, in any script, as text', async ({
  clerk,
  context,
}) => {
  await clerk.open('/?sample');
  await clerk.book('<b>Zoë</b> Иванова 李明 ليلى', 'C-0023');
  await clerk.tap('Start handoff', 'Print agreement');
  await clerk.sees('Enter an amount.');
  await clerk.type({ 'Deposit amount': '75', 'Packing cube': 2 });

  const html = await clerk.print('Print agreement');
  const { pages, text } = await onPaper(html, context, 'agreement');
  expect(pages).toMatchObject([[{ text: 'C-0023' }]]);
  const facts = [
    'Harbour Station Luggage',
    '<b>Zoë</b> Иванова',
    '15 Jun 2027',
    'Packing cube × 2',
    '$75.00',
    '$36.00 for 6 days',
    'by closing time',
    'signature',
  ];
  for (const fact of facts) expect(text).toContain(fact);
  expect(html).toContain('李明 ليلى');
});
