// The native objects behind vision-camera and its scanner, so that their hooks run for real.

import { Platform } from 'react-native';

const subscription = () => ({ remove: () => undefined });
const listeners = {};
const listen = event => listener => {
  listeners[event] = listener;
  return subscription();
};

export const controller = {
  device: { hasTorch: true },
  configure: async () => undefined,
  setTorchMode: jest.fn(async () => undefined),
};

export const session = {
  configure: jest.fn(async () => [controller]),
  start: jest.fn(),
  stop: jest.fn(),
  addOnStartedListener: listen('started'),
  addOnStoppedListener: listen('stopped'),
  addOnErrorListener: listen('error'),
};

export const photoOutput = { capturePhotoToFile: jest.fn() };

export const cameraFactory = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createCameraSession: async () => session,
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: subscription,
  }),
  createOrientationManager: () => ({
    startOrientationUpdates: () => undefined,
    stopOrientationUpdates: () => undefined,
  }),
  createPreviewOutput: () => ({}),
  createPhotoOutput: () => ({ ...photoOutput }),
  createObjectOutput: () => ({ setOnObjectsScannedCallback: listen('frame') }),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
};

const scannerFactory = {
  createBarcodeScannerOutput: options =>
    listen('frame')(options.onBarcodeScanned),
};

export const emit = (event, ...args) => listeners[event](...args);

export const nitro = {
  callback: f => ({ f }),
  getHostComponent: name => name,
  NitroModules: {
    createHybridObject(name) {
      if (name !== 'BarcodeScannerFactory') return cameraFactory;
      if (Platform.OS === 'ios') throw new Error(`${name} is not linked`);
      return scannerFactory;
    },
  },
};
