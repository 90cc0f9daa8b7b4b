import assert from 'node:assert/strict';
import { LANGUAGES } from '../../../model/language';
import type { Lesson } from '../../../model/lessons/lesson';
import { parseChord } from '../../../model/theory/chords';
import { shapeOf, shownChords, wordingOf } from './parts';

const WORDS = { min: 120, max: 240 };

const PLACEMENT = {
  en: /finger (\d) on course (\d), fret (\d+)/g,
  es: /dedo (\d) en el orden (\d), traste (\d+)/g,
};

const NAME = /\{(.+?)\}/g;
const BARE_NAME = /(?<!\p{L})([A-G]|Do|Re|Mi|Fa|Sol|La|Si)[#b]?m?7?(?!\p{L})/u;
/** A sentence may open with a word that is spelt like a note. */
const OPENING_WORD =
  /^(A|Do|La|Mi|Si) (?!minor|major|sharp|flat |menor|mayor|sostenido|bemol)/gm;

export function checkWording(lesson: Lesson): void {
  const { id } = lesson;
  const diagrams = shownChords(lesson).map(shapeOf);
  const [english, spanish] = LANGUAGES.map(language => {
    const wording = wordingOf(lesson, language);
    const words = wording.split(/\s/).length;
    assert(
      words >= WORDS.min && words <= WORDS.max,
      `${id}: ${words} words in ${language}`,
    );
    const [bare] =
      BARE_NAME.exec(wording.replace(NAME, '').replace(OPENING_WORD, '')) ?? [];
    assert(!bare, `${id}: "${bare}" would not follow the notation setting`);
    for (const [phrase, ...numbers] of wording.matchAll(PLACEMENT[language])) {
      const [finger, course, fret] = numbers.map(Number);
      assert(
        diagrams.some(
          ({ fingers, frets }) =>
            fingers[course - 1] === finger && frets[course - 1] === fret,
        ),
        `${id}: no diagram has "${phrase}"`,
      );
    }
    return {
      numbers: wording.match(/\d+/g),
      names: [...wording.matchAll(NAME)].map(([, name]) => parseChord(name)),
    };
  });
  for (const part of ['names', 'numbers'] as const) {
    assert.deepEqual(
      english[part],
      spanish[part],
      `${id}: the two languages give different ${part}`,
    );
  }
}
