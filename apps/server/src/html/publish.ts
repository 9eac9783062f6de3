import { readHtml } from '@cms/contract/html/read';
import { writeHtml } from '@cms/contract/html/write';

export type PublicFile = {
  url: string;
  srcset?: string | null;
  width?: number | null;
  height?: number | null;
  alt?: string | null;
};

/**
 * Rich text as a site shows it, with addresses in place of file ids. A photo whose file does not resolve is left
 * out, and a link to one keeps its words. The text is read afresh, so it need not have been cleaned.
 */
export function renderPublicHtml(html: string, resolve: (fileId: string) => PublicFile | undefined): string {
  return writeHtml(readHtml(html).blocks, {
    alwaysFigure: true,
    link({ href, fileId }) {
      const address = fileId ? resolve(fileId)?.url : href;
      return address ? { href: address } : null;
    },
    image({ fileId, src, alt }) {
      const file = fileId ? resolve(fileId) : undefined;
      const address = file?.url ?? src;
      if (!address) return null;
      return {
        src: address,
        srcset: file?.srcset || null,
        sizes: file?.srcset && file.width ? `auto, (max-width: ${file.width}px) 100vw, ${file.width}px` : null,
        width: file?.width,
        height: file?.height,
        alt: alt || (file?.alt ?? ''),
        loading: 'lazy',
        decoding: 'async',
      };
    },
  });
}
