import type { ComponentType, Ref } from 'react';

import type { Code } from '@domain/tags';

/** A temporary image, from the shutter or the photo library. */
export interface Picture {
  uri: string;
  /** Deletes the temporary copy. Never rejects. */
  discard: () => Promise<void>;
}

export interface TagReader {
  /** Every code in the picture. Rejects if it can't be opened as an image. */
  read: (picture: Picture) => Promise<Code[]>;
}

export interface PhotoLibrary {
  /** Rejects if the chosen item can't be opened. */
  pick: () => Promise<Picture | 'cancelled' | 'denied'>;
}

export interface Shutter {
  takePicture: () => Promise<Picture>;
}

export interface CameraFeedProps {
  ref: Ref<Shutter>;
  /** False while the screen is covered or the app is in the background. */
  active: boolean;
  torch: boolean;
  onStarted: (camera: { hasTorch: boolean }) => void;
  /** Called for each frame that holds a code, however long it stays in view. */
  onCodes: (codes: Code[]) => void;
  /** There is no camera, or it stopped working. */
  onError: () => void;
}

export type CameraAccess = 'granted' | 'denied' | 'unasked';

export interface Camera {
  /** Prompts if the system still allows that, and says if access is granted. */
  requestAccess: () => Promise<boolean>;
  /** Never prompts. Access is `unasked` while the system would still prompt. */
  checkAccess: () => Promise<CameraAccess>;
  /** The live picture, filling its parent. The app draws the controls. */
  Feed: ComponentType<CameraFeedProps>;
}
