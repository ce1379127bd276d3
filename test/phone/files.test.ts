import './nativeModules';

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';

import { pickFile } from '../../phone/files/pickFile';
import { print } from '../../phone/files/print';
import { saveFile } from '../../phone/files/saveFile';
import { discardLeftovers } from '../../phone/files/temporary';
import { putTemporary, temporaryFiles } from './nativeFileSystem';

const { HtmlToPdf, ReactNativeFs, RNDocumentPicker, RNShare } = NativeModules;
const onIos = Platform.OS === 'ios';

const failure = code => Object.assign(new Error(code), { code });

function opened(uri) {
  const path = fileURLToPath(uri);
  return { name: basename(path), text: readFileSync(path, 'utf8') };
}

describe('picking a file', () => {
  const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);

  function choose(content, metadata = {}) {
    const name = 'cases #2 100%.csv';
    const copyTo = path => pathToFileURL(putTemporary(path, content)).href;
    RNDocumentPicker.pick.mockImplementation(async () => [
      {
        uri: onIos ? copyTo(name) : 'content://downloads/document/7',
        name,
        size: content.length,
        type: 'text/comma-separated-values',
        error: null,
        ...metadata,
      },
    ]);
    RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files }) => [
      { status: 'success', localUri: copyTo(`1b9d6bcd/${files[0].fileName}`) },
    ]);
    return pickFile();
  }

  it('knows the name and size with no copy of its own', async () => {
    const file = await choose(everyByte);
    await file.discard();

    expect(file).toMatchObject({ name: 'cases #2 100%.csv', size: 256 });
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
    expect(temporaryFiles()).toEqual([]);
  });

  it.each([
    [0, 256],
    [127, 131],
    [250, 1000],
    [5, 5],
    [256, 512],
  ])('reads bytes %d to %d', async (start, end) => {
    const file = await choose(everyByte);

    const bytes = await file.read(start, end);

    expect([...bytes]).toEqual([...everyByte.slice(start, end)]);
  });

  it('leaves nothing behind once read and discarded', async () => {
    const file = await choose(everyByte);
    await file.read(0, 10);
    expect(temporaryFiles()).toHaveLength(1);

    await file.discard();

    expect(temporaryFiles()).toEqual([]);
    await expect(file.discard()).resolves.toBeUndefined();
  });

  it('measures a file whose provider gives no name or size', async () => {
    const file = await choose(everyByte, { name: null, size: null });

    expect(file).toMatchObject({ name: 'Unnamed file', size: 256 });
  });

  it('gives null on cancel', async () => {
    RNDocumentPicker.pick.mockRejectedValue(failure('OPERATION_CANCELED'));

    expect(await pickFile()).toBeNull();
  });

  it('rejects if the picker fails', async () => {
    RNDocumentPicker.pick.mockRejectedValue(failure('NULL_PRESENTER'));

    await expect(pickFile()).rejects.toThrow('NULL_PRESENTER');
  });

  if (onIos) {
    it('keeps a second pick of the same file when the first is discarded', async () => {
      const firstPick = await choose('old');
      const secondPick = await choose('new');

      await firstPick.discard();

      expect(Buffer.from(await secondPick.read(0, 3)).toString()).toBe('new');
    });
  }

  if (!onIos) {
    it('copies once for many reads', async () => {
      const file = await choose(everyByte);

      await Promise.all([file.read(0, 10), file.read(10, 20)]);

      expect(RNDocumentPicker.keepLocalCopy).toHaveBeenCalledTimes(1);
    });

    it('fails the read, and not the discard, if the copy fails', async () => {
      const file = await choose(everyByte);
      RNDocumentPicker.keepLocalCopy.mockResolvedValue([
        { status: 'error', copyError: 'No space left on device' },
      ]);

      await expect(file.read(0, 10)).rejects.toThrow('No space left');
      await expect(file.discard()).resolves.toBeUndefined();
    });
  }
});

describe('saving a file', () => {
  // Android asks where to save in one call, and writes in a second.
  const sheet = RNDocumentPicker[onIos ? 'writeDocuments' : 'saveDocument'];
  const save = (content, name = 'cases.csv') =>
    saveFile({ name, mimeType: 'text/csv', content });
  let offered;

  beforeEach(() => {
    const saved = { uri: 'content://downloads/8', name: 'saved', error: null };
    RNDocumentPicker.writeDocuments.mockResolvedValue([saved]);
    sheet.mockImplementation(async ({ sourceUris }) => {
      offered = opened(sourceUris[0]);
      return onIos ? [saved] : saved;
    });
  });

  it('offers the pieces as one UTF-8 file, then deletes it', async () => {
    expect(await save(['Zoë,', '東京 🧳'], 'June #2 50%.csv')).toBe(true);

    expect(offered).toEqual({ name: 'June #2 50%.csv', text: 'Zoë,東京 🧳' });
    expect(temporaryFiles()).toEqual([]);
  });

  it('writes each piece before it asks for the next', async () => {
    async function* writesSoFar() {
      for (let piece = 0; piece < 3; piece++) {
        yield `${ReactNativeFs.appendFile.mock.calls.length}`;
      }
    }

    await save(writesSoFar());

    expect(offered.text).toBe('012');
  });

  it('gives false on cancel', async () => {
    sheet.mockRejectedValue(failure('OPERATION_CANCELED'));

    expect(await save(['Zoë'])).toBe(false);
    expect(temporaryFiles()).toEqual([]);
  });

  it('rejects if the system wrote nothing', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([
      { name: null, error: 'No data was copied to the destination file' },
    ]);

    await expect(save(['Zoë'])).rejects.toThrow('No data was copied');
    expect(temporaryFiles()).toEqual([]);
  });

  it('never offers half a file', async () => {
    function* damaged() {
      yield 'Zoë';
      throw new Error('Unreadable page');
    }

    await expect(save(damaged())).rejects.toThrow('Unreadable page');
    expect(sheet).not.toHaveBeenCalled();
    expect(temporaryFiles()).toEqual([]);
  });
});

describe('printing', () => {
  const labels = {
    name: 'Label C/42',
    html: '<!doctype html><style>@page{margin:0}</style><p>C/42</p>',
    paper: { width: 595.28, height: 841.89 },
  };
  let shared;

  beforeEach(() => {
    jest.useFakeTimers();
    HtmlToPdf.convert.mockImplementation(async () => ({
      filePath: putTemporary('PDF_8842.pdf', '%PDF'),
      numberOfPages: '1',
    }));
    RNShare.open.mockImplementation(async ({ url, urls = [url] }) => {
      shared = opened(urls[0]);
      return { success: true, message: '' };
    });
  });
  afterEach(() => jest.useRealTimers());

  it('shares a PDF under the name of the printout', async () => {
    await print(labels);

    expect(shared).toEqual({ name: 'Label C-42.pdf', text: '%PDF' });
  });

  it('asks for plain white paper at true size', async () => {
    await print(labels);

    expect(HtmlToPdf.convert).toHaveBeenCalledWith({
      html: onIos
        ? expect.stringContaining('html{min-width:595.28pt}')
        : labels.html,
      width: 595,
      height: 842,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  });

  it('deletes the PDF once the chosen app has had time to read it', async () => {
    await print(labels);
    expect(temporaryFiles()).toHaveLength(onIos ? 0 : 1);

    jest.runAllTimers();

    expect(temporaryFiles()).toEqual([]);
  });

  it('takes a closed sheet for no failure', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(print(labels)).resolves.toBeUndefined();
  });

  it.each([
    ['PDF_CONVERSION_TIMEOUT', HtmlToPdf.convert],
    ['not_available', RNShare.open],
  ])('rejects on %s and leaves nothing behind', async (code, step) => {
    step.mockRejectedValue(failure(code));

    await expect(print(labels)).rejects.toThrow(code);
    jest.runAllTimers();

    expect(temporaryFiles()).toEqual([]);
  });
});

it('deletes what a crash left behind', async () => {
  putTemporary('1b9d6bcd/backup.json', 'Zoë');
  putTemporary('VisionCamera_31.jpg');

  await discardLeftovers();

  expect(temporaryFiles()).toEqual([]);
});
