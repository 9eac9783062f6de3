import { readHtml } from '@cms/contract/html/read';
import { writeHtml } from '@cms/contract/html/write';
import type { Editor } from '@tiptap/core';
import type { EditorProps } from '@tiptap/pm/view';
import { setLink } from './commands';
import { tellHost } from './host';
import { obviousAddress } from './link';

/** How ProseMirror marks what it copied, which says where the copied part was cut open. */
const COPIED_IN_AN_EDITOR = /^(<meta[^>]*>)*<[^>]* data-pm-slice="/;
const FOREIGN_MARKUP = /<(iframe|video|audio)\b| (src|style)="/;

function cleanPaste(html: string): string {
  if (COPIED_IN_AN_EDITOR.test(html) && !FOREIGN_MARKUP.test(html)) return html;
  const { blocks, devicePictures, otherPictures } = readHtml(html, { filesOnly: true });
  const count = devicePictures + otherPictures;
  if (count > 0) tellHost({ type: 'picturesLeftOut', count });
  const cleaned = writeHtml(blocks);
  // A paste opens up its first block to join the line at the caret, which would cost a list its first item.
  const isStructure =
    blocks[0] && blocks[0].type !== 'paragraph' && (blocks.length > 1 || blocks[0].type !== 'heading');
  return isStructure ? cleaned.replace('>', ' data-pm-slice="0 0 []">') : cleaned;
}

/** Whether the transfer is only picture files, which have to go through the photo picker. Says so if it is. */
function refusePictureFiles(data: DataTransfer | null): boolean {
  const count = [...(data?.files ?? [])].filter(({ type }) => type.startsWith('image/')).length;
  if (count === 0 || data?.getData('text/html')) return false;
  tellHost({ type: 'picturesLeftOut', count });
  return true;
}

export function pasteProps(getEditor: () => Editor): EditorProps {
  return {
    transformPastedHTML: cleanPaste,
    handleDrop: (_view, event) => refusePictureFiles(event.dataTransfer),
    handlePaste(_view, { clipboardData }, slice) {
      if (refusePictureFiles(clipboardData)) return true;
      // With nothing left to paste, the selected words stay.
      if (slice.size === 0 && clipboardData?.getData('text/html')) return true;
      const text = clipboardData?.getData('text/plain').trim() ?? '';
      const href = clipboardData?.getData('text/html') ? null : obviousAddress(text);
      return href !== null && setLink(getEditor(), { href, fileId: null }, text).run();
    },
  };
}
