import type { Camera } from '@app/services/scanning';

import { conditions } from '../conditions';
import { VideoFeed } from './VideoFeed';

export const camera: Camera = {
  Feed: VideoFeed,

  async checkAccess() {
    const { deniesCamera, shownTag } = conditions();
    if (deniesCamera) return 'denied';
    if (shownTag) return 'granted';
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'unasked' : state;
  },

  async requestAccess() {
    const access = await camera.checkAccess();
    if (access !== 'unasked') return access === 'granted';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch (error) {
      // Having no webcam is not a refusal. The feed reports that itself.
      return !(error instanceof Error && error.name === 'NotAllowedError');
    }
  },
};
