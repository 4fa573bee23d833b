import { execFileSync } from 'node:child_process';

/**
 * Returns the text of a PDF (a Buffer or Uint8Array), with each run of whitespace as one space.
 * PDF.js runs in a child process because it is an ES module that Jest cannot load.
 */
export default function readPdfText(pdfBytes) {
  const text = execFileSync(process.execPath, ['test/support/printPdfText.js'], {
    input: pdfBytes,
    encoding: 'utf8',
  });
  return text.replace(/\s+/g, ' ');
}
