import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** 8 x 8 pixels of rgb(200, 0, 0). */
const RED_JPEG_2000 =
  '/0//UQAvAAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEAAAQEAAH/XAAEQED/ZAAFAAEg/5AACgAAAAAAMwAB/5PPtEgUAFyjZV2wAAMJCNUKGEhL/3/fgCgRUFSjb9+AKBFQVKNv/9k=';

/** A page with a JPEG 2000 picture in its middle, and "你好" in a font that the reader must supply. */
export function scannedPdf(): Promise<Buffer> {
  const document = new PDFDocument({ size: [200, 200] });
  const add = (fields: object, bytes?: Buffer) => {
    const reference = document.ref(fields);
    reference.end(bytes);
    return reference;
  };
  const picture = { Subtype: 'Image', Width: 8, Height: 8, ColorSpace: 'DeviceRGB', Filter: 'JPXDecode' };
  document.page.xobjects.Scan = add(picture, Buffer.from(RED_JPEG_2000, 'base64'));
  const font = { Type: 'Font', BaseFont: 'STSong-Light' };
  const letters = add({
    ...font,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: { Registry: new String('Adobe'), Ordering: new String('GB1'), Supplement: 2 },
    FontDescriptor: add({ Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 6 }),
  });
  document.page.fonts.Song = add({ ...font, Subtype: 'Type0', Encoding: 'UniGB-UCS2-H', DescendantFonts: [letters] });
  document.addContent('q 100 0 0 100 50 50 cm /Scan Do Q BT /Song 24 Tf 1 0 0 -1 50 40 Tm <4f60597d> Tj ET').end();
  return buffer(document);
}
