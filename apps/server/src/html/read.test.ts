import { readHtml } from '@cms/contract/html/read';
import { filesIn, textOf } from '@cms/contract/html/walk';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyHtml, PDF_ID, PHOTO_ID, tagSoup } from '../../../../packages/contract/test/anyHtml.ts';
import { cleanHtml } from './clean.ts';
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

it('finds in any stored text the words and files that its document tree holds', () => {
  const property = (sent: string) => {
    const html = cleanHtml(sent);
    const { blocks } = readHtml(html);
    expect([textOfHtml(html), fileIdsIn(html)]).toEqual([textOf(blocks).replace(/ +/g, ' '), filesIn(blocks)]);
  };
  fc.assert(fc.property(fc.oneof(anyHtml, tagSoup), property), { seed: 20270106, numRuns: 1000 });
});

it('reads a text that was never cleaned, as after a field is retyped', () => {
  const html = `<div>Caf&eacute;<script>x</script></div><!-- <img data-file-id="${PDF_ID}"> -->1 < 2`;
  expect([textOfHtml(html), fileIdsIn(html)]).toEqual(['Café 1 < 2', []]);
});
