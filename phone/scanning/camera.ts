import {
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, CameraAccess } from '@app/services/scanning';

import { CameraFeed } from './CameraFeed';

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  authorized: 'granted',
  // Also after a first refusal on Android, which then prompts once more.
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
};

const access = () => ACCESS[VisionCamera.cameraPermissionStatus];

export const camera: Camera = {
  // Even a request that shows no prompt pauses the app on Android.
  requestAccess: async () =>
    access() === 'granted' || (await VisionCamera.requestCameraPermission()),
  checkAccess: () => Promise.resolve(access()),
  Feed: CameraFeed,
};
