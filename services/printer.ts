import { printToFileAsync } from 'expo-print';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { sharing } from '@/services/sharing';
import type { PrintDocument, Printer } from '@/types/document.types';
import { rejectAfterTimeout } from '@/utils/time/reject-after-timeout';

/** expo-print never settles if the system terminates its web view. */
const RENDER_TIMEOUT_MS = 120_000;

export const printer: Printer = {
  async sharePdf(document) {
    const content = await rejectAfterTimeout(renderPdfBase64(document), RENDER_TIMEOUT_MS);
    await sharing.shareFile({
      fileName: document.fileName,
      mimeType: 'application/pdf',
      content,
      encoding: 'base64',
    });
  },
};

async function renderPdfBase64({ html, paper }: PrintDocument): Promise<string> {
  const { widthPt, heightPt, marginPt } = paper;
  const { uri, base64 } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // Only iOS reads this. Android takes its margins from the document's `@page` rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Keeps Android's font size setting out of the document.
    textZoom: 100,
    base64: true,
  });
  deleteTemporaryFile(uri);
  if (!base64) throw new Error('printToFileAsync returned no base64 content');
  return base64;
}
