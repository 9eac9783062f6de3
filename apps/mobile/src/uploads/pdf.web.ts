import type { PDFDocumentProxy } from 'pdfjs-dist';
import { blobAt } from './blobs.web';

/** Below the largest canvas that Safari will make. */
const MOST_PIXELS = 12_000_000;

export async function openPdf(uri: string, password: string | undefined): Promise<PDFDocumentProxy> {
  const data = await blobAt(uri).arrayBuffer();
  const [{ getDocument, VerbosityLevel }] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  // The panel's content security policy allows no code to be made at run time.
  return getDocument({ data, password, isEvalSupported: false, useWasm: false, verbosity: VerbosityLevel.ERRORS })
    .promise;
}

/** Draws a page on a canvas of its own, `pixels` wide. */
export async function drawPage(pdf: PDFDocumentProxy, number: number, pixels: number, intent = 'display') {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(pixels / width, Math.sqrt(MOST_PIXELS / (width * height))) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport, intent }).promise;
  page.cleanup();
  return canvas;
}

export async function textOfPage(pdf: PDFDocumentProxy, number: number): Promise<string> {
  const { items } = await (await pdf.getPage(number)).getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}
