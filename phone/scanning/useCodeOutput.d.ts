import type { CameraOutput } from 'react-native-vision-camera';

import type { Code } from '@domain/tags';

/**
 * A camera output that reports the codes in each frame, which may be none.
 * Each platform has its own file, as Android's scanner isn't linked on iOS.
 */
export function useCodeOutput(onFrame: (codes: Code[]) => void): CameraOutput;
