import { plainText } from '@cms/contract/assistant';
import MiniSearch, { type SearchResult } from 'minisearch';
import type { SearchablePassage } from './passages.ts';
import { spellerFor } from './spelling.ts';
import { termOf, wordsIn } from './terms.ts';
import { FILLER, SYNONYMS } from './vocabulary.ts';

/** The share of a question's weight that a passage must account for. */
const ENOUGH_COVERAGE = 0.66;
/** How like its title or one of its phrasings the question must be, since words scattered over a passage prove little. */
const ENOUGH_LIKENESS = 0.35;
/** What a word counts for when it is in a passage's text, but not in its title or phrasings. */
const IN_TEXT_ONLY = 0.7;
/** How much the library's own score adds to a passage's rank. */
const SCORE_SHARE = 0.25;
/** The provider knows this project better than the default manual does. */
const OWN_BOOST = 1.2;
/** A second passage is quoted too when it comes this close to the first. */
const NEAR_TIE = 0.93;
/** No one passage accounts for more different words than this. */
const MOST_WORDS = 40;

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
const fieldsWith = ({ match }: SearchResult, term: string) => (Object.hasOwn(match, term) && match[term]) || [];

/** Finds the passages that answer a question: none, one or two. The first `ownCount` are the project's own. */
export function indexPassages(passages: SearchablePassage[], ownCount: number) {
  const documents = passages.map(({ title, phrasings, blocks }, id) => ({
    id,
    title,
    phrasings: phrasings.join('; '),
    text: plainText(blocks),
  }));
  const index = new MiniSearch({
    fields: ['title', 'phrasings', 'text'],
    tokenize: wordsIn,
    processTerm: termOf,
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term, boost: { title: 3, phrasings: 2 } },
  });
  index.addAll(documents);
  const spell = spellerFor([
    ...documents.flatMap(({ title, phrasings, text }) => wordsIn(`${title}; ${phrasings}; ${text}`)),
    ...SYNONYMS.flat(),
    ...FILLER,
  ]);
  const waysToAsk = passages.map(({ title, phrasings }) =>
    [title, ...phrasings].map((way) => new Set(wordsIn(way).map(termOf))),
  );

  return (question: string): SearchablePassage[] => {
    const words = [...new Set(wordsIn(question))];
    if (words.length > MOST_WORDS) return [];
    const terms = [...new Set(wordsIn(words.map(spell).join('; ')).map(termOf))];
    const results = index.search({ queries: terms });

    // The rarer a word is in the manual, the more it says. One that the manual never uses says most, which is how a
    // question about something else is refused although it shares words with a passage.
    const weighed = terms.map((term) => {
      const uses = results.filter((result) => fieldsWith(result, term).length > 0).length;
      return { term, weight: Math.log(1 + passages.length / (uses + 1)) };
    });
    const shareOf = (credit: (term: string) => number) =>
      sum(weighed.map(({ term, weight }) => credit(term) * weight)) / sum(weighed.map(({ weight }) => weight));
    const likeness = (way: Set<string>) =>
      shareOf((term) => Number(way.has(term))) *
      Math.sqrt(terms.filter((term) => way.has(term)).length / (way.size || 1));

    const fitting = results.flatMap((result) => {
      const id = result.id as number;
      const own = id < ownCount;
      const coverage = shareOf((term) => {
        const fields = fieldsWith(result, term);
        if (fields.length === 0) return 0;
        // Providers seldom write phrasings, so their text counts in full.
        return own || fields.some((field) => field !== 'text') ? 1 : IN_TEXT_ONLY;
      });
      if (coverage < ENOUGH_COVERAGE) return [];
      const closest = (waysToAsk[id] ?? []).reduce((best, way) => Math.max(best, likeness(way)), 0);
      if (!own && closest < ENOUGH_LIKENESS) return [];
      const score = result.score / (results[0] ?? result).score;
      return { id, rank: (coverage + closest + SCORE_SHARE * score) * (own ? OWN_BOOST : 1) };
    });
    const [first, second] = fitting.sort((a, b) => b.rank - a.rank);
    const chosen = first && second && second.rank >= first.rank * NEAR_TIE ? [first, second] : [first];
    return chosen.flatMap((each) => (each && passages[each.id]) ?? []);
  };
}
