import { FILE_ID_ATTRIBUTE } from '@cms/contract/html';
import { readHtml } from '@cms/contract/html/read';
import { filesIn, textOf, type FileUse } from '@cms/contract/html/walk';

const MENTIONS_A_FILE = new RegExp(FILE_ID_ATTRIBUTE, 'i');

/** The words that a reader sees, with a space between blocks. */
export function textOfHtml(html: string): string {
  return textOf(readHtml(html).blocks);
}

export function fileIdsIn(html: string): FileUse[] {
  return MENTIONS_A_FILE.test(html) ? filesIn(readHtml(html).blocks) : [];
}
