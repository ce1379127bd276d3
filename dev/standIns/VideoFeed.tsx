import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraFeedProps } from '@app/services/scanning';

import { useConditions } from '../conditions';
import { decode } from './decode';
import { pictureOf } from './pictures';
import { tagScene } from './tagScene';

const READ_EVERY_MS = 200;

const openStream = (shownTag: string) =>
  shownTag
    ? tagScene(shownTag)
    : navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280 },
      });

/** The webcam, or the tag that the panel holds up, read a few times a second. */
export function VideoFeed({ ref, active, ...props }: CameraFeedProps) {
  const { shownTag } = useConditions();
  const videoRef = useRef<HTMLVideoElement>(null);
  const onStarted = useEffectEvent(props.onStarted);
  const onCodes = useEffectEvent(props.onCodes);
  const onError = useEffectEvent(props.onError);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const frame = await createImageBitmap(
        videoRef.current as HTMLVideoElement,
      );
      const canvas = new OffscreenCanvas(frame.width, frame.height);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return pictureOf(await canvas.convertToBlob());
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return undefined;
    let isOn = true;

    const watch = async (stream: MediaStream) => {
      try {
        if (!isOn) return;
        video.srcObject = stream;
        await video.play();
        onStarted({ hasTorch: false });
        while (isOn) {
          await new Promise(resolve => setTimeout(resolve, READ_EVERY_MS));
          const codes = await decode(video);
          if (isOn && codes.length > 0) onCodes(codes);
        }
      } finally {
        stream.getTracks().forEach(track => track.stop());
      }
    };

    openStream(shownTag)
      .then(watch)
      .catch(() => isOn && onError());
    return () => {
      isOn = false;
    };
  }, [active, shownTag]);

  return (
    <video ref={videoRef} className="feed" aria-hidden muted playsInline />
  );
}
