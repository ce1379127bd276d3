import { readFile } from 'node:fs/promises';
import { expect, test as base } from '@playwright/test';

export { expect };

/** Works the app as a clerk does: by what is on the screen, and by name. */
function createClerk(page) {
  const app = page.locator('.device');
  const role = (kind, name) => app.getByRole(kind, { name, exact: true });
  const text = words => app.getByText(words).filter({ visible: true });

  const clerk = {
    taps: 0,
    role,
    text,
    button: name => role('button', name),
    field: name => role('textbox', name).or(role('searchbox', name)),
    /** A row that leads somewhere, by any part of its text. */
    row: words => app.getByRole('button', { name: words }),
    rows: words => app.getByRole('button').filter({ hasText: words }),

    async open(path = '/') {
      await page.goto(path);
      await expect(role('heading', 'Journeys')).toBeVisible();
    },
    setDay: day => page.clock.setSystemTime(`${day}T09:30:00+01:00`),

    async tap(...names) {
      for (const name of names) {
        const controls = ['button', 'radio', 'checkbox', 'switch'].map(kind =>
          role(kind, name),
        );
        await controls.reduce((a, b) => a.or(b)).click();
        clerk.taps++;
      }
    },
    async openRow(words) {
      await clerk.row(words).first().click();
      clerk.taps++;
    },
    async type(values) {
      for (const [name, value] of Object.entries(values))
        await clerk.field(name).fill(String(value));
    },
    async sees(...texts) {
      for (const words of texts)
        await expect(text(words).first()).toBeVisible();
    },
    seesNo: words => expect(text(words)).toHaveCount(0),
    seesStatus: status =>
      expect(role('img', `Status: ${status}`)).toBeVisible(),
    seesScreen: title =>
      expect(
        app.getByRole('heading', { name: title, level: 1, exact: true }),
      ).toBeVisible(),

    async goHome() {
      while (!(await role('heading', 'Journeys').isVisible()))
        await clerk.tap('Back');
    },

    async chooseFile(control, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clerk.tap(control),
      ]);
      await chooser.setFiles(file);
    },
    async download(...controls) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        clerk.tap(...controls),
      ]);
      return fileOf(
        download.suggestedFilename(),
        await readFile(await download.path()),
      );
    },
    async print(...controls) {
      await page.evaluate(() => document.querySelector('iframe')?.remove());
      await clerk.tap(...controls);
      const html = await page.locator('iframe').getAttribute('srcdoc');
      await expect(app.getByRole('dialog')).toHaveCount(0);
      return html;
    },

    // The preview's panel is hidden at phone widths, hence the forcing.
    showCamera: tag =>
      page.locator('#shown').selectOption(tag, { force: true }),
    arrange: condition => page.getByLabel(condition).dispatchEvent('click'),

    /** From the home screen, and back to it. */
    async addCase(
      tag,
      { capacity = 40, rate = '6.50', choices = ['Cabin'], pieces = {} } = {},
    ) {
      await clerk.tap('Inventory', 'Add case', ...choices);
      await clerk.type({ Tag: tag, Capacity: capacity, 'Daily rate': rate });
      for (const [index, [name, qty]] of Object.entries(pieces).entries()) {
        await clerk.tap('Add piece');
        await clerk.type({
          [`Piece ${index + 1} name`]: name,
          [`Piece ${index + 1} quantity`]: qty,
        });
      }
      await clerk.tap('Save case');
      await clerk.seesScreen('Inventory');
      await clerk.goHome();
    },
    /** From the home screen to the matcher. The journey needs 24 L. */
    async takeIn(
      traveller,
      { from = '2027-06-10', to = '2027-06-15', choices = [] } = {},
    ) {
      await clerk.tap('New journey', ...choices);
      await clerk.type({
        'Traveller name': traveller,
        Destination: 'Lisbon',
        'Departure date': from,
        'Return date': to,
        'Clothing days': 4,
        'Shoe pairs': 1,
        'Tech items': 2,
      });
      await clerk.tap('Save and match');
      await clerk.seesScreen('Choose a case');
    },
    async book(traveller, tag, journey) {
      await clerk.takeIn(traveller, journey);
      await clerk.tap(`Choose ${tag}`);
      await clerk.seesStatus('Assigned');
    },
    async doPaperwork() {
      await clerk.tap('Start handoff');
      await clerk.type({ 'Deposit amount': 50 });
      await clerk.tap('Agreement signed on paper');
    },
    async typeTag(tag, repeat = tag) {
      await clerk.tap('Enter tag manually');
      await clerk.type({ Tag: tag, 'Repeat tag': repeat });
      await clerk.tap('Verify');
    },
    async handOut(tag) {
      await clerk.doPaperwork();
      await clerk.typeTag(tag);
      await clerk.seesStatus('Handed out');
    },
    async returnDamaged(tag) {
      await clerk.tap('Start return');
      await clerk.typeTag(tag);
      await clerk.tap('All pass', 'Wheels fail');
      await clerk.type({ Reason: 'Cracked wheel' });
      await clerk.tap('Save return');
      await clerk.seesStatus('Returned');
    },
    async deleteAllData() {
      await clerk.tap('Delete all data');
      await clerk.type({ 'Type DELETE to confirm': 'DELETE' });
      await clerk.tap('Delete everything');
      await clerk.sees('No open rentals. Start a journey.');
    },

    /** Writes the given values straight into the browser's storage, and gives all that it holds. */
    storage: (values = {}) =>
      page.evaluate(async entries => {
        const result = request =>
          new Promise(
            resolve => (request.onsuccess = () => resolve(request.result)),
          );
        const database = await result(indexedDB.open('valise'));
        const [name] = database.objectStoreNames;
        const store = database.transaction(name, 'readwrite').objectStore(name);
        for (const [key, value] of entries) store.put(value, key);
        const committed = new Promise(
          resolve => (store.transaction.oncomplete = resolve),
        );
        const [keys, all] = await Promise.all([
          result(store.getAllKeys()),
          result(store.getAll()),
          committed,
        ]);
        return Object.fromEntries(keys.map((key, index) => [key, all[index]]));
      }, Object.entries(values)),
  };
  return clerk;
}

export const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Every test starts on 10 June 2027, and fails on a console error or an outside request. */
export const test = base.extend({
  async clerk({ page, baseURL }, use) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('request', request => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:'))
        faults.push(`Request to ${url}`);
    });
    // Listening from the start, the first chooser can't open before it is watched for.
    page.on('filechooser', () => undefined);
    const clerk = createClerk(page);
    await clerk.setDay('2027-06-10');
    await use(clerk);
    expect(faults).toEqual([]);
  },
});
