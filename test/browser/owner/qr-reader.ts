/** Reads QR codes with jsQR, and printed pages with Poppler. */
import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrCode(pngBytes: Buffer) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns the first page of `pdfBytes` as a PNG. */
export function renderPdfPage(pdfBytes: Buffer) {
  return execFileSync('pdftoppm', ['-png', '-r', '50', '-singlefile', '-'], { input: pdfBytes });
}

export function countPdfPages(pdfBytes: Buffer) {
  const info = execFileSync('pdfinfo', ['-'], { input: pdfBytes, encoding: 'utf8' });
  return Number(/^Pages:\s+(\d+)/m.exec(info)[1]);
}
