// Stand-ins for each library's native half, so that its JavaScript runs for real.
// Import this before any adapter: libraries look their modules up as they load.

import { NativeModules } from 'react-native';

import { nitro } from './nativeCamera';
import { nativeFileSystem } from './nativeFileSystem';

jest.doMock('react-native-nitro-modules', () => nitro);

Object.assign(NativeModules, {
  BarcodeScanning: { scan: jest.fn() },
  HtmlToPdf: { convert: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  ReactNativeFs: nativeFileSystem,
  RNAsyncStorage: { getKeys: async () => [], getValues: jest.fn() },
  RNBootSplash: { hide: jest.fn(async () => true) },
  RNCDatePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNDocumentPicker: {
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
  ToastAndroid: { getConstants: () => ({ SHORT: 0 }), show: jest.fn() },
});

afterEach(() => jest.clearAllMocks());
