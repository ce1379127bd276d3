/** Gives way in the middle of long work, so that its progress shows. */
export const letScreenDraw = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));
