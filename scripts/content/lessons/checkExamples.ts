import assert from 'node:assert/strict';
import { byId } from '../../../content/byId';
import { exampleGrid } from '../../../content/lessons/exampleGrid';
import { SONGS } from '../../../content/songs';
import music from '../../../locales/en/music.json';
import {
  isOpenStrings,
  type Lesson,
  type StrumExample,
  type TabExample,
} from '../../../model/lessons/lesson';
import { parseTab } from '../../../model/lessons/tablature';
import { beatsOf } from '../../../model/playback/rhythm';
import { melodyOf } from '../../../model/songs/melody';
import { parseChord } from '../../../model/theory/chords';
import { BEATS } from '../../../model/theory/meter';
import { noteAt } from '../../../model/theory/neck';
import { pitchClass } from '../../../model/theory/pitch';
import { scaleNotes, type ScaleType } from '../../../model/theory/scales';
import { TEMPLE_NATURAL } from '../../../model/theory/tuning';
import { examplesOf, shownChords, wordingOf } from './parts';

const ORNAMENTS = { slur: /hammer-on|pull-off/, slide: /\ba slide/ };

function checkStrum(lesson: Lesson, example: StrumExample): void {
  const { id } = lesson;
  const grid = exampleGrid(example);
  assert(
    !('grid' in example) || /^[DUXR. ]+$/.test(example.grid),
    `${id}: unreadable strum`,
  );
  assert(
    grid.meter && beatsOf(grid) === BEATS[grid.meter],
    `${id}: a strum does not fill its bar`,
  );
  assert(
    grid.meter === '6/8' || !/count (to )?six/i.test(wordingOf(lesson)),
    `${id}: the text counts to six, and the grid does not`,
  );
  for (const [symbol] of example.bars.split(' ').map(bar => bar.split(':'))) {
    assert(
      shownChords(lesson).includes(symbol) || isOpenStrings(parseChord(symbol)),
      `${id}: ${symbol} is played but not shown`,
    );
  }
}

/** An example titled "{A} natural minor" must play that scale. */
function checkScale(id: string, { title, tab }: TabExample): void {
  const [, root, name] = /^\{(.+)\} (.+)$/.exec(title?.en ?? '') ?? [];
  const [type] =
    Object.entries(music.scales).find(
      ([, each]) => each.toLowerCase() === name,
    ) ?? [];
  if (type) {
    const played = parseTab(tab)
      .flat()
      .flatMap(({ notes }) => notes.map(note => noteAt(TEMPLE_NATURAL, note)));
    assert(
      pitchClass(played[0]) === parseChord(root).root &&
        played.join() === scaleNotes(played[0], type as ScaleType).join(),
      `${id}: the example does not play ${root} ${name}`,
    );
  }
}

/** The examples, repeated and joined, must make the song's whole melody. */
function checkTune(id: string, songId: string, parts: TabExample[]): void {
  const written = parts.map(({ tab, notesPerBeat }) =>
    parseTab(tab)
      .map(
        bar =>
          `${bar.flatMap(({ notes }, i) => notes.map(note => `${noteAt(TEMPLE_NATURAL, note)}@${i / notesPerBeat}`))};`,
      )
      .join(''),
  );
  const melody = melodyOf(byId(SONGS, songId))
    .map(bar => `${bar.map(({ midi, beat }) => `${midi}@${beat}`)};`)
    .join('');
  assert(
    new RegExp(`^(${written.join('|')})+$`).test(melody),
    `${id}: the examples are not the whole melody of ${songId}`,
  );
}

export function checkExamples(lesson: Lesson): void {
  const { id } = lesson;
  const examples = examplesOf(lesson);
  const tabs = examples.filter(example => 'tab' in example);
  assert(
    examples.length === 1 || examples.every(({ title }) => title),
    `${id}: several examples need titles`,
  );
  for (const example of examples) {
    if ('tab' in example) {
      checkScale(id, example);
    } else {
      checkStrum(lesson, example);
    }
  }
  const columns = tabs.flatMap(({ tab }) => parseTab(tab).flat());
  for (const [ornament, words] of Object.entries(ORNAMENTS)) {
    assert(
      !words.test(wordingOf(lesson)) ||
        columns.some(({ attack }) => attack === ornament),
      `${id}: no example plays a ${ornament}`,
    );
  }
  for (const songId of new Set(tabs.flatMap(({ tuneOf }) => tuneOf ?? []))) {
    checkTune(
      id,
      songId,
      tabs.filter(({ tuneOf }) => tuneOf === songId),
    );
  }
}
