/** Reads QR codes with jsQR, and printed pages with PDFium. */
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const POINTS_PER_INCH = 72;
/** A low resolution, like that of a camera at a distance. */
const SCAN_DPI = 50;

function decodeBitmap(bitmap: { data: Uint8Array; width: number; height: number }) {
  return jsQR(new Uint8ClampedArray(bitmap.data), bitmap.width, bitmap.height)?.data;
}

export function decodeQrCode(pngBytes: Buffer) {
  return decodeBitmap(PNG.sync.read(pngBytes));
}

/** Returns one entry for each page of `pdfBytes`: the text of its QR code, or undefined. */
export async function decodePdfPages(pdfBytes: Buffer) {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(pdfBytes);
  const qrTexts = [];
  for (const page of pdf.pages()) {
    const bitmap = await page.render({ render: 'bitmap', scale: SCAN_DPI / POINTS_PER_INCH });
    qrTexts.push(decodeBitmap(bitmap));
  }
  pdf.destroy();
  library.destroy();
  return qrTexts;
}
