import { expect, it } from 'vitest';
import { PDF_ID, PHOTO_ID } from '../../../../packages/contract/test/anyHtml.ts';
import { fileIdsIn, textOfHtml } from './read.ts';

const photo = `<figure><img data-file-id="${PHOTO_ID}" alt=""><figcaption>Dawn</figcaption></figure>`;

it('gives the words with a space between blocks and none inside a word', () => {
  expect(textOfHtml(`<h2>B&amp;B</h2><ul><li>La<em>ke</em><br>view</li></ul>${photo}`)).toBe('B&B Lake view Dawn');
});

it('lists each file once with how it is used, and not an id that is only mentioned', () => {
  const html = `${photo}${photo}<table><tr><td><a data-file-id="${PDF_ID}">Menu</a></td></tr></table>`;
  expect(fileIdsIn(html)).toEqual([
    { id: PHOTO_ID, as: 'image' },
    { id: PDF_ID, as: 'link' },
  ]);
  expect(fileIdsIn(`<p>data-file-id="${PHOTO_ID}"</p>`)).toEqual([]);
});
