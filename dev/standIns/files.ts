import type { Files } from '@app/services/files';

import { chooseFile } from './chooseFile';

let printFrame: HTMLIFrameElement | undefined;

export const files: Files = {
  async pick() {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        read: async (start, end) =>
          new Uint8Array(await file.slice(start, end).arrayBuffer()),
        discard: () => Promise.resolve(),
      }
    );
  },

  async save({ name, mimeType, content }) {
    // The browser keeps blobs outside the page's memory, and on disk when large.
    const parts = [];
    for await (const piece of content) parts.push(new Blob([piece]));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  },

  async print({ name, html }) {
    printFrame?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      title: name,
      srcdoc: html,
      hidden: true,
    });
    printFrame = document.body.appendChild(frame);
    await new Promise(resolve => (frame.onload = resolve));
    frame.contentWindow?.print();
  },
};
