import { Platform } from 'react-native';
import { moveFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Printout } from '@app/services/files';

import { uriOf } from './paths';
import { renderPdf } from './renderPdf';
import { temporaryFile } from './temporary';

const TIME_TO_READ_MS = 5 * 60_000;

/** Offers the page as a PDF in the share sheet, which leads to the printers. */
export async function print(printout: Printout): Promise<void> {
  const pdf = await temporaryFile(`${printout.name}.pdf`);
  try {
    await moveFile(await renderPdf(printout), pdf.path);
    await Share.open({
      url: uriOf(pdf.path),
      type: 'application/pdf',
      failOnCancel: false,
    });
  } finally {
    if (Platform.OS === 'android') {
      // Its sheet answers once an app is chosen, before that app reads the file.
      setTimeout(() => void pdf.discard(), TIME_TO_READ_MS);
    } else {
      await pdf.discard();
    }
  }
}
