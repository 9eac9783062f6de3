import { htmlLimits } from '@cms/contract/html';
import { readHtml } from '@cms/contract/html/read';
import { writeHtml } from '@cms/contract/html/write';
import { limits } from '@cms/contract/limits';

/** Rich text that cannot be stored. The message is fit to show a person. */
export class HtmlRefusal extends Error {
  override name = 'HtmlRefusal';
}

/** Closing tags and escapes can make a text longer than it arrived, so one at the limit is given room. */
const MAX_CLEANED_LENGTH = 2 * limits.richTextBytes;

export type Cleaning = { cleaned: string } | { refusal: string };

export function cleaningOf(html: string): Cleaning {
  const { blocks, tooDeep, devicePictures } = readHtml(html);
  if (tooDeep) {
    return { refusal: `This text has more than ${htmlLimits.nesting} levels of formatting. Paste it as plain text` };
  }
  if (devicePictures > 0) {
    return { refusal: 'A picture in this text exists only on your device. Upload it, then add it as a photo' };
  }
  const cleaned = writeHtml(blocks);
  if (cleaned.length > MAX_CLEANED_LENGTH) {
    return { refusal: 'With its formatting, this text is longer than 1 MB. Split it in two' };
  }
  return { cleaned };
}

/** The long texts of the requests in flight, which a worker has already cleaned. */
export const cleanedAhead = new Map<string, Cleaning>();

/** The form in which rich text is stored: exactly what the editor can hold. */
export function cleanHtml(html: string): string {
  const cleaning = cleanedAhead.get(html) ?? cleaningOf(html);
  if ('refusal' in cleaning) throw new HtmlRefusal(cleaning.refusal);
  return cleaning.cleaned;
}
