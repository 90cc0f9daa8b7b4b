import Fuse from 'fuse.js';
import { folded } from '../model/chart/facts';
import { sequence } from '../model/range';
import { genreOf, isOwn, type Entry } from './songbook';

/** No title is this long, so the rest of a longer search is left out. */
const LONGEST_QUERY = 80;
/** Shorter words are one slip away from too many others. */
const SHORTEST_MISSPELT = 4;
const LONGEST_MISSPELT = 18;
/** People drop, add and mistake these, so they order the results and exclude none. */
const SMALL_WORDS = new Set(
  'a al de del el en la las lo los mi of the un una y'.split(' '),
);
const GENRE_WEIGHT = 0.8;
const PLACE_WEIGHT = 0.5;
const MISSPELLINGS = {
  ignoreFieldNorm: true,
  includeScore: true,
  threshold: 0.3,
  distance: 8,
};

/** How much each word counts for each song that it names. */
type Index = Map<string, Map<Entry, number>>;

const indexes = new WeakMap<Entry[], Index>();

function wordsOf(text: string): string[] {
  return folded(text)
    .split(/[\s,.;:!¡?¿"“”«»'’()/–—-]+/)
    .filter(Boolean);
}

function indexOf(entries: Entry[]): Index {
  const index: Index = new Map();
  for (const entry of entries) {
    const { name, otherNames } = genreOf(entry);
    const places = isOwn(entry) ? [] : Object.values(entry.origin?.place ?? {});
    const add = (texts: string[], weight: number): void => {
      for (const word of wordsOf(texts.join(' '))) {
        index.set(word, (index.get(word) ?? new Map()).set(entry, weight));
      }
    };
    add(places, PLACE_WEIGHT);
    add([name, ...otherNames], GENRE_WEIGHT);
    add([entry.title], 1);
  }
  return index;
}

/** The known words that one typed may stand for: those it starts, or else the closest. */
function wordsMeant(typed: string, known: string[]): string[] {
  const started = known.filter(word => word.startsWith(typed));
  if (
    started.length > 0 ||
    typed.length < SHORTEST_MISSPELT ||
    typed.length > LONGEST_MISSPELT
  ) {
    return started;
  }
  // Fuse counts two swapped letters as two mistakes.
  const swaps = sequence(typed.length - 1).map(
    i => typed.slice(0, i) + typed[i + 1] + typed[i] + typed.slice(i + 2),
  );
  const near = known.filter(word => word.length >= typed.length - 2);
  const swapped = near.filter(
    word => word.includes(typed) || swaps.includes(word.slice(0, typed.length)),
  );
  if (swapped.length > 0) {
    return swapped;
  }
  const hits = new Fuse(near, MISSPELLINGS).search(typed);
  return hits
    .filter(({ score }) => score === hits[0].score)
    .map(({ item }) => item);
}

/** The songs that match the most of the words typed, best first. A rare word counts for more. */
export function searchSongs(entries: Entry[], query: string): Entry[] {
  const words = [...new Set(wordsOf(query.trim().slice(0, LONGEST_QUERY)))];
  if (words.length === 0) {
    return entries;
  }
  const index = indexes.get(entries) ?? indexOf(entries);
  indexes.set(entries, index);
  const known = [...index.keys()];
  const allSmall = words.every(word => SMALL_WORDS.has(word));
  const results = entries.map(entry => ({ entry, matched: 0, score: 0 }));
  for (const typed of words) {
    const weights = new Map<Entry, number>();
    for (const word of wordsMeant(typed, known)) {
      index
        .get(word)!
        .forEach((weight, entry) =>
          weights.set(
            entry,
            Math.max(
              weights.get(entry) ?? 0,
              word === typed ? weight : 0.9 * weight,
            ),
          ),
        );
    }
    for (const result of results.filter(({ entry }) => weights.has(entry))) {
      result.matched += Number(allSmall || !SMALL_WORDS.has(typed));
      result.score += weights.get(result.entry)! * (1 + 1 / weights.size);
    }
  }
  const most = Math.max(1, ...results.map(({ matched }) => matched));
  return results
    .filter(({ matched }) => matched === most)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
