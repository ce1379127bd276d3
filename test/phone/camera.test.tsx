import './nativeModules';

import { pathToFileURL } from 'node:url';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { act, renderAsync, screen } from '@testing-library/react-native';

import { camera } from '../../phone/scanning/camera';
import {
  cameraFactory,
  controller,
  emit,
  photoOutput,
  session,
} from './nativeCamera';
import { putTemporary, temporaryFiles } from './nativeFileSystem';

describe('access', () => {
  const prompt = cameraFactory.requestCameraPermission;

  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'unasked'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reads %s as %s without a prompt', async (status, access) => {
    cameraFactory.cameraPermissionStatus = status;

    expect(await camera.checkAccess()).toBe(access);
    expect(prompt).not.toHaveBeenCalled();
  });

  it.each([true, false])(
    'takes %s from the prompt, whatever the status says',
    async granted => {
      cameraFactory.cameraPermissionStatus = 'not-determined';
      prompt.mockResolvedValue(granted);

      expect(await camera.requestAccess()).toBe(granted);
    },
  );

  it('does not ask again once granted', async () => {
    cameraFactory.cameraPermissionStatus = 'authorized';

    expect(await camera.requestAccess()).toBe(true);
    expect(prompt).not.toHaveBeenCalled();
  });
});

describe('the feed', () => {
  const shutter = createRef();
  const handlers = {
    onStarted: jest.fn(),
    onCodes: jest.fn(),
    onError: jest.fn(),
  };
  const feed = props => (
    <camera.Feed ref={shutter} active torch={false} {...handlers} {...props} />
  );
  const happen = (...event) => act(async () => emit(...event));
  const sighting = (ios, android, text) =>
    Platform.select({
      ios: { type: ios, value: text },
      android: { format: android, rawValue: text },
    });

  beforeEach(() => {
    controller.device.hasTorch = true;
  });

  it.each([
    ['qr', 'qr', 'qr-code'],
    ['data-matrix', 'data-matrix', 'data-matrix'],
    ['aztec', 'aztec', 'aztec'],
    ['code-128', 'code-128', 'code-128'],
    ['unsupported', 'ean-13', 'ean-13'],
    ['unsupported', 'unknown', 'unknown'],
  ])('reports %s for %s', async (format, ios, android) => {
    await renderAsync(feed());

    await happen('frame', [sighting(ios, android, 'C-42')]);

    expect(handlers.onCodes).toHaveBeenCalledWith([{ format, value: 'C-42' }]);
  });

  it('is silent about frames with no text in them', async () => {
    await renderAsync(feed());

    await happen('frame', []);
    await happen('frame', [sighting('qr', 'qr-code', undefined)]);

    expect(handlers.onCodes).not.toHaveBeenCalled();
  });

  it('stops while inactive, and drops frames that arrive late', async () => {
    await renderAsync(feed());
    expect(session.start).toHaveBeenCalledTimes(1);
    session.stop.mockClear();

    await screen.rerenderAsync(feed({ active: false }));
    await happen('frame', [sighting('qr', 'qr-code', 'C-42')]);

    expect(session.stop).toHaveBeenCalledTimes(1);
    expect(handlers.onCodes).not.toHaveBeenCalled();
  });

  it('does not set the camera up again for a render', async () => {
    await renderAsync(feed());
    session.configure.mockClear();

    await screen.rerenderAsync(feed({ torch: true, onCodes: jest.fn() }));

    expect(session.configure).not.toHaveBeenCalled();
  });

  it('lights the torch only once started, and again after a restart', async () => {
    await renderAsync(feed({ torch: true }));
    expect(controller.setTorchMode).not.toHaveBeenCalled();

    await happen('started');
    await happen('stopped');
    await happen('started');
    await screen.rerenderAsync(feed({ torch: false }));

    expect(handlers.onStarted).toHaveBeenCalledWith({ hasTorch: true });
    expect(controller.setTorchMode.mock.calls.flat()).toEqual([
      'on',
      'on',
      'off',
    ]);
  });

  it('leaves alone a torch that is not there', async () => {
    controller.device.hasTorch = false;
    await renderAsync(feed({ torch: true }));

    await happen('started');

    expect(handlers.onStarted).toHaveBeenCalledWith({ hasTorch: false });
    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('keeps going if the torch refuses', async () => {
    controller.setTorchMode.mockRejectedValueOnce(new Error('Cancelled'));
    await renderAsync(feed({ torch: true }));

    await happen('started');

    expect(controller.setTorchMode).toHaveBeenCalled();
    expect(handlers.onError).not.toHaveBeenCalled();
  });

  it('reports a device with no back camera', async () => {
    session.configure.mockRejectedValueOnce(
      new Error('No CameraDevice exists at position "back"!'),
    );

    await renderAsync(feed());

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  });

  it('reports a camera that stops working', async () => {
    await renderAsync(feed());

    await happen('error', new Error('Camera disabled'));

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  });

  it('takes a picture that the reader can open and the app can delete', async () => {
    const filePath = putTemporary('VisionCamera_31.jpg');
    photoOutput.capturePhotoToFile.mockResolvedValue({ filePath });
    await renderAsync(feed());

    const picture = await shutter.current.takePicture();
    await picture.discard();

    expect(picture.uri).toBe(pathToFileURL(filePath).href);
    expect(temporaryFiles()).toEqual([]);
  });
});
