import { randomBytes } from 'node:crypto';

import { PDFDocument } from 'pdf-lib';

/** Returns a PDF with one page for each text, enlarged by `paddingBytes` of random data. */
export async function createPdf(pageTexts: string[], paddingBytes = 0): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (const text of pageTexts) {
    document.addPage().drawText(text, { x: 60, y: 760, size: 14, lineHeight: 22, maxWidth: 470 });
  }
  if (paddingBytes > 0) await document.attach(randomBytes(paddingBytes), 'padding.bin');
  return Buffer.from(await document.save());
}
