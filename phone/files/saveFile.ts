import { appendFile, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';

import type { OutgoingFile } from '@app/services/files';

import { uriOf } from './paths';
import { temporaryFile } from './temporary';
import { unlessCancelled } from './unlessCancelled';

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  const draft = await temporaryFile(file.name);
  try {
    await writeFile(draft.path, '');
    for await (const piece of file.content) await appendFile(draft.path, piece);

    const saved = await unlessCancelled(
      saveDocuments({
        sourceUris: [uriOf(draft.path)],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }),
    );
    // Android can resolve even though it wrote nothing.
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved !== null;
  } finally {
    await draft.discard();
  }
}
