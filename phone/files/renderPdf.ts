import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import type { Printout } from '@app/services/files';

/** Gives the path of a temporary PDF, at true size and with nothing added. */
export async function renderPdf({ html, paper }: Printout): Promise<string> {
  const { filePath } = await generatePDF({
    html: Platform.OS === 'ios' ? atTrueSize(html, paper.width) : html,
    // Android drops fractions, which would leave A4 most of a point short.
    width: Math.round(paper.width),
    height: Math.round(paper.height),
    // The defaults on iOS are a 10-point border and beige paper.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  return filePath;
}

/**
 * WebKit prints 90 CSS pixels to the inch, not 96, unless it has to shrink the
 * page to fit. A page as wide as the paper shrinks by just the difference.
 */
function atTrueSize(html: string, paperWidth: number): string {
  return html.replace('<style>', `<style>html{min-width:${paperWidth}pt}`);
}
