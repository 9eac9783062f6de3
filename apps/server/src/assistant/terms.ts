import { fold } from '@cms/contract/text';
import snowball from 'snowball-stemmers';
import { FILLER, PHRASES, SYNONYMS } from './vocabulary.ts';

const stemmer = snowball.newStemmer('english');
const meanings = new Map(
  SYNONYMS.flatMap(([first = '', ...rest]) => rest.map((word) => [stemmer.stem(word), stemmer.stem(first)] as const)),
);

/** The words of a text that bear on its subject, without case, accents or apostrophes. */
export function wordsIn(text: string): string[] {
  const plain = fold(text).replace(/['’`]s\b|['’`]/g, '');
  const joined = PHRASES.reduce((sofar, [phrase, word]) => sofar.replace(phrase, word), plain);
  return (joined.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter((word) => !FILLER.has(word) && !/^\d+$/.test(word));
}

/** What a word is indexed and searched as: the same for its other forms and for its synonyms. */
export function termOf(word: string): string {
  const stem = stemmer.stem(word);
  return meanings.get(stem) ?? stem;
}
