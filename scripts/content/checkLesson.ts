import assert from 'node:assert/strict';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { RHYTHMS } from '../../content/rhythmList';
import { SONGS } from '../../content/songs';
import { TRAINER_RHYTHMS } from '../../model/drills/timedQuestions';
import { LANGUAGES, type Language } from '../../model/language';
import {
  EXERCISE_TOOLS,
  parseChordList,
  type Block,
  type Destination,
  type Lesson,
} from '../../model/lessons/lesson';
import { parseTab } from '../../model/lessons/tablature';
import { clamp } from '../../model/range';
import { TEMPO_RANGE } from '../../model/records/songs';
import { parseChord } from '../../model/theory/chords';
import { naturalShapes } from '../../model/theory/grips';
import { METERS } from '../../model/theory/meter';

const PLACEMENT = {
  en: /finger (\d) on course (\d), fret (\d+)/g,
  es: /dedo (\d) en el orden (\d), traste (\d+)/g,
};

function wordingOf(blocks: Block[], language: Language): string {
  return blocks
    .flatMap(({ kind, value }) =>
      kind === 'text' ? value : kind === 'exercise' ? value.text : [],
    )
    .map(text => text[language])
    .join(' ');
}

function checkDestination(id: string, opens: Destination): void {
  if (opens.screen === 'Drill') {
    const { drillId, rhythmId = TRAINER_RHYTHMS[0] } = opens.params;
    byId(DRILLS, drillId);
    assert(
      TRAINER_RHYTHMS.includes(rhythmId),
      `${id}: the trainer has no ${rhythmId}`,
    );
  } else if (opens.screen === 'Song') {
    const { songId, tempoPct } = opens.params;
    byId(SONGS, songId);
    assert.equal(
      clamp(tempoPct, TEMPO_RANGE),
      tempoPct,
      `${id}: tempo out of range`,
    );
  } else if (opens.screen === 'Metronome') {
    assert(METERS.includes(opens.meter), `${id}: unknown meter`);
  } else if ('shape' in opens) {
    parseChord(opens.shape);
  } else {
    assert(EXERCISE_TOOLS.includes(opens.screen), `${id}: unknown screen`);
  }
}

export function checkLesson({ id, blocks }: Lesson): void {
  const shown = blocks.flatMap(({ kind, value }) =>
    kind === 'chord' ? parseChordList(value) : [],
  );
  const diagrams = shown.map(
    ({ chord, number = 1 }) => naturalShapes(chord)[number - 1],
  );
  assert(diagrams.every(Boolean), `${id}: no such fingering`);

  for (const needed of ['text', 'audio', 'exercise']) {
    assert(
      blocks.some(({ kind }) => kind === needed),
      `${id}: no ${needed}`,
    );
  }
  for (const { kind, value } of blocks) {
    if (kind === 'exercise') {
      checkDestination(id, value.opens);
      assert.match(
        value.text.en,
        /\d+ BPM/,
        `${id}: its exercise has no tempo`,
      );
    } else if (kind === 'audio' && 'tab' in value) {
      parseTab(value.tab);
    } else if (kind === 'audio' && 'bars' in value) {
      assert(
        'grid' in value
          ? /^[DUXR. ]+$/.test(value.grid)
          : byId(RHYTHMS, value.rhythmId),
        `${id}: unreadable strum`,
      );
      for (const { chord } of parseChordList(value.bars)) {
        const [shape] = naturalShapes(chord);
        assert(
          diagrams.includes(shape) || !shape.frets.some(Boolean),
          `${id}: a chord is played but not shown`,
        );
      }
    }
  }

  const [english, spanish] = LANGUAGES.map(language => {
    const wording = wordingOf(blocks, language);
    const words = wording.split(' ').length;
    assert(
      words >= 120 && words <= 220,
      `${id}: ${words} words in ${language}`,
    );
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
    return wording.match(/\d+/g)?.join();
  });
  assert.equal(
    english,
    spanish,
    `${id}: the two languages give different numbers`,
  );
}
