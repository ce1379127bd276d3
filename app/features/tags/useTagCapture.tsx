import { useRef, useState } from 'react';

import { type Code, distinctCodes, type TagReading } from '@domain/tags';
import type { PhotoLibrary } from '@app/services/scanning';
import { useServices } from '@app/services/Services';

import { CaptureNotice, type Setback } from './components/CaptureNotice';
import { CodeChoiceDialog } from './components/CodeChoiceDialog';
import { ManualEntryDialog } from './components/ManualEntryDialog';
import { Scanner } from './components/Scanner';
import { useCameraAccess } from './useCameraAccess';

/** Answers true to take the tag and end the capture. To say why not, call `refuse`. */
type TagHandler = (
  reading: TagReading,
  refuse: (setback: Setback) => void,
) => boolean | Promise<boolean>;

export type TagCapture = ReturnType<typeof useTagCapture>;

const CAMERA_DENIED = {
  reason:
    'Camera permission is denied. Allow it in settings, or enter the tag manually.',
  needsSettings: true,
};
const PHOTOS_DENIED = {
  reason:
    'Photo permission is denied. Allow it in settings, or enter the tag manually.',
  needsSettings: true,
};

/** Every way of getting a tag off a case: camera, photo or keyboard. Render its `overlays`. */
export function useTagCapture(prompt: string, onTag: TagHandler) {
  const { photoLibrary, tagReader, haptic } = useServices();
  const { access, requestAccess } = useCameraAccess();
  const [isScanning, setScanning] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const [choices, setChoices] = useState<Code[]>();
  const [setback, setSetback] = useState<Setback>();
  const isBusy = useRef(false);

  function refuse(why: Setback) {
    haptic('error');
    setSetback(why);
  }

  /** The camera goes on reporting while a photo is read or a tag is saved. */
  async function oneAtATime(work: () => Promise<void>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setSetback(undefined);
    await work().finally(() => (isBusy.current = false));
  }

  async function takeTag(reading: TagReading) {
    if (!(await onTag(reading, refuse))) return;
    haptic('success');
    setScanning(false);
    setTyping(false);
  }

  async function takeCodes(codes: Code[]) {
    const [code] = codes;
    setChoices(codes.length > 1 ? codes : undefined);
    if (codes.length > 1) return;
    if (!code) refuse({ reason: 'No tag found. Retake or enter manually.' });
    else if (code.format === 'unsupported')
      refuse({ reason: 'Unsupported code type.' });
    else await takeTag({ tag: code.value, method: 'scanned' });
  }

  async function takePicture(source: PhotoLibrary['pick']) {
    let codes;
    try {
      const picture = await source();
      if (picture === 'cancelled') return;
      if (picture === 'denied') return setSetback(PHOTOS_DENIED);
      codes = await tagReader.read(picture).finally(picture.discard);
    } catch {
      return refuse({
        reason:
          'That picture could not be opened. Try another, or enter the tag manually.',
      });
    }
    await takeCodes(distinctCodes(codes));
  }

  function scan() {
    setSetback(undefined);
    setScanning(true);
    void requestAccess();
  }

  function enterManually() {
    setSetback(undefined);
    setTyping(true);
  }

  const choosePhoto = () => oneAtATime(() => takePicture(photoLibrary.pick));
  const shown =
    (isTyping ? undefined : setback) ??
    (access === 'denied' ? CAMERA_DENIED : undefined);
  const notice = <CaptureNotice setback={shown} />;

  const overlays = (
    <>
      {isScanning && (
        <Scanner
          prompt={prompt}
          hasAccess={access === 'granted'}
          isListening={!isTyping && !choices}
          notice={notice}
          onCodes={codes => void oneAtATime(() => takeCodes(codes))}
          onShutter={source => void oneAtATime(() => takePicture(source))}
          onChoosePhoto={choosePhoto}
          onEnterManually={enterManually}
          onClose={() => setScanning(false)}
        />
      )}
      {isTyping && (
        <ManualEntryDialog
          notice={setback && <CaptureNotice setback={setback} />}
          onTag={tag => oneAtATime(() => takeTag({ tag, method: 'typed' }))}
          onDismiss={() => setTyping(false)}
        />
      )}
      {choices && (
        <CodeChoiceDialog
          codes={choices}
          onPick={code => oneAtATime(() => takeCodes([code]))}
          onDismiss={() => setChoices(undefined)}
        />
      )}
    </>
  );

  return {
    scan,
    choosePhoto,
    enterManually,
    overlays,
    notice: isScanning ? null : notice,
  };
}
