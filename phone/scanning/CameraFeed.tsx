import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraController,
  type CameraRef,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraFeedProps } from '@app/services/scanning';

import { pictureAt } from './pictureAt';
import { useCodeOutput } from './useCodeOutput';

export function CameraFeed({
  ref,
  active,
  torch,
  onStarted,
  onCodes,
  onError,
}: CameraFeedProps) {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState<CameraController>();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const codeOutput = useCodeOutput(codes => {
    // Frames already being decoded still arrive after the camera is told to stop.
    if (active && codes.length > 0) onCodes(codes);
  });

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const settings = { enableShutterSound: false };
      const { filePath } = await photoOutput.capturePhotoToFile(settings, {});
      return pictureAt(filePath);
    },
  }));

  // Android rejects a switch that a newer one overtakes. Through the torchMode
  // prop, that would reach onError as if the camera had failed.
  useEffect(() => {
    if (!running?.device.hasTorch) return;
    running.setTorchMode(torch ? 'on' : 'off').catch(() => undefined);
  }, [running, torch]);

  function handleStarted() {
    const controller = camera.current?.controller;
    setRunning(controller);
    onStarted({ hasTorch: controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={active}
      outputs={[photoOutput, codeOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setRunning(undefined)}
      onError={onError}
    />
  );
}
