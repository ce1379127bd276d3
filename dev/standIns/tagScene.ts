/** Airlines print these as Interleaved 2 of 5, which is not a tag format. */
export const AIRLINE_BAG_TAG = '0220123456';

/** Video of a tag on a suitcase, for the real decoder to read as it would a webcam. */
export async function tagScene(tag: string): Promise<MediaStream> {
  const { qrcode, interleaved2of5 } = await import('bwip-js/browser');
  const code = document.createElement('canvas');
  if (tag === AIRLINE_BAG_TAG)
    interleaved2of5(code, { bcid: 'interleaved2of5', text: tag, scale: 2 });
  else qrcode(code, { bcid: 'qrcode', text: tag, scale: 3 });

  const canvas = Object.assign(document.createElement('canvas'), {
    width: 480,
    height: 720,
  });
  const stream = canvas.captureStream();
  const scene = canvas.getContext('2d');
  if (!scene) throw new Error('This browser has no 2D canvas.');
  scene.fillStyle = '#2f4550';
  scene.fillRect(0, 0, 480, 720);
  scene.fillStyle = '#273a44';
  for (let rib = 20; rib < 480; rib += 60) scene.fillRect(rib, 0, 20, 720);
  scene.fillStyle = 'white';
  scene.roundRect(100, 250, 280, 230, 14);
  scene.fill();
  scene.drawImage(
    code,
    Math.round(240 - code.width / 2),
    Math.round(350 - code.height / 2),
  );
  Object.assign(scene, {
    fillStyle: 'black',
    font: '26px JetBrainsMono-Medium',
    textAlign: 'center',
  });
  scene.fillText(tag, 240, 460);
  return stream;
}
