import './nativeModules';

import { pathToFileURL } from 'node:url';
import { NativeModules, Platform } from 'react-native';

import { photoLibrary } from '../../phone/scanning/photoLibrary';
import { pictureAt } from '../../phone/scanning/pictureAt';
import { tagReader } from '../../phone/scanning/tagReader';
import { putTemporary, temporaryFiles } from './nativeFileSystem';

const { BarcodeScanning, ImagePicker } = NativeModules;

describe('the photo library', () => {
  const copyOfPhoto = () => pathToFileURL(putTemporary('photo.jpg')).href;

  function pick(response) {
    ImagePicker.launchImageLibrary.mockImplementation((_, respond) =>
      respond(response),
    );
    return photoLibrary.pick();
  }

  it('gives a picture whose copy can be deleted', async () => {
    const uri = copyOfPhoto();

    const picture = await pick({ assets: [{ uri, width: 3024 }] });
    expect(picture.uri).toBe(uri);
    expect(temporaryFiles()).toEqual(['photo.jpg']);

    await picture.discard();
    expect(temporaryFiles()).toEqual([]);
  });

  it('tells a cancel from a denial', async () => {
    expect(await pick({ didCancel: true })).toBe('cancelled');
    expect(await pick({ errorCode: 'permission' })).toBe('denied');
  });

  it.each([
    [{ errorCode: 'others' }, 'could not be opened'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
    [{ assets: [] }, 'could not be opened'],
  ])('rejects %j', async (response, message) => {
    await expect(pick(response)).rejects.toThrow(message);
  });

  it('rejects and deletes a photo that did not load', async () => {
    const width = Platform.select({ ios: 0, android: -1 });

    await expect(
      pick({ assets: [{ uri: copyOfPhoto(), width }] }),
    ).rejects.toThrow('could not be opened');
    expect(temporaryFiles()).toEqual([]);
  });
});

describe('the tag reader', () => {
  const picture = pictureAt('/cache/photo.jpg');

  it.each([
    [1, 'code-128'],
    [16, 'data-matrix'],
    [256, 'qr'],
    [4096, 'aztec'],
    [32, 'unsupported'],
    [0, 'unsupported'],
    [-1, 'unsupported'],
  ])('calls format %d %s', async (number, format) => {
    BarcodeScanning.scan.mockResolvedValue([{ format: number, value: 'C-42' }]);

    expect(await tagReader.read(picture)).toEqual([{ format, value: 'C-42' }]);
    expect(BarcodeScanning.scan).toHaveBeenCalledWith(
      'file:///cache/photo.jpg',
    );
  });

  it('skips a code that holds no text', async () => {
    BarcodeScanning.scan.mockResolvedValue([
      { format: 256, value: null },
      { format: 256, value: '0' },
    ]);

    expect(await tagReader.read(picture)).toEqual([
      { format: 'qr', value: '0' },
    ]);
  });

  it('rejects what is not an image', async () => {
    BarcodeScanning.scan.mockRejectedValue(
      new Error('The file is not an image'),
    );

    await expect(tagReader.read(picture)).rejects.toThrow('not an image');
  });

  it('never hands the library a web address', async () => {
    const remote = { ...picture, uri: 'https://tags.invalid/photo.jpg' };

    await expect(tagReader.read(remote)).rejects.toThrow('on this device');
    expect(BarcodeScanning.scan).not.toHaveBeenCalled();
  });
});
