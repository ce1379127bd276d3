import { useEffect, useState } from 'react';

import { useIsForeground } from '@app/hooks/useIsForeground';
import type { CameraAccess } from '@app/services/scanning';
import { useServices } from '@app/services/Services';

/** Looks again whenever the app comes back, perhaps from system settings. */
export function useCameraAccess() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<CameraAccess>('unasked');

  useEffect(() => {
    if (!isForeground) return;
    void camera.checkAccess().then(found => {
      // After a first refusal, Android goes back to reporting "unasked".
      if (found !== 'unasked') setAccess(found);
    });
  }, [camera, isForeground]);

  async function requestAccess() {
    const isGranted = await camera.requestAccess().catch(() => false);
    setAccess(isGranted ? 'granted' : 'denied');
  }

  return { access, requestAccess };
}
