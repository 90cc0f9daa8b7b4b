import assert from 'node:assert/strict';
import { byId } from '../../../content/byId';
import { exampleGrid } from '../../../content/lessons/exampleGrid';
import { SONGS } from '../../../content/songs';
import {
  isOpenStrings,
  type Destination,
  type Example,
  type Lesson,
} from '../../../model/lessons/lesson';
import { parseChord } from '../../../model/theory/chords';
import { BEATS } from '../../../model/theory/meter';
import { COURSE_COUNT } from '../../../model/theory/tuning';
import { examplesOf, shapeOf, shownChords, tasksOf, wordingOf } from './parts';

type Needs = (string | false | undefined)[];

/** Ideas that a text relies on as soon as it uses these words. */
const TERMS = {
  tuning: /\b(pluck|strum|tuner)\b/i,
  course: /\bcourses?\b/,
  fret: /\bfrets?\b/,
  tempo: /BPM/,
  bar: /\bbars?\b/,
  upstroke: /upstroke/,
  diagram: /diagram/,
  'small barre': /barre/,
  'full barre': /full barre/,
  'shared bars': /share a bar/,
  'odd bars': /uneven bars/,
  chasquido: /chasquido/,
  roll: /\brolls?\b/i,
  '3/4': /3\/4/,
  '6/8': /6\/8/,
  notes: /semitone/,
  tablature: /tablature/i,
  staff: /\bstaff\b/,
  pentatonic: /pentatonic/,
  slur: /hammer-on/,
};

const STROKE_NEEDS = {
  down: undefined,
  up: 'upstroke',
  mute: 'chasquido',
  rasgueo: 'roll',
};

const DRILL_NEEDS: Record<string, string> = {
  timing: 'bar',
  changes: 'diagram',
  fretboard: 'notes',
  reading: 'staff',
  dictation: 'pentatonic',
  scales: 'pentatonic',
};

function chordNeeds(symbol: string): Needs {
  const { barre } = shapeOf(symbol);
  const full = barre && barre.toCourse - barre.fromCourse + 1 === COURSE_COUNT;
  return ['diagram', symbol, barre && (full ? 'full barre' : 'small barre')];
}

function exampleNeeds(example: Example): Needs {
  if ('tab' in example) {
    const { shownOn, tab } = example;
    return [
      (!shownOn || shownOn === 'staff') && 'tablature',
      shownOn === 'staff' && 'staff',
      /[~/]/.test(tab) && 'slur',
    ];
  }
  const { slots, meter } = exampleGrid(example);
  const chords = example.bars.split(' ').map(bar => bar.split(':')[0]);
  return [
    'grid' in example ? example.grid : example.rhythmId,
    meter !== '2/4' && meter,
    example.bars.includes(':') && 'odd bars',
    ...slots.map(stroke => STROKE_NEEDS[stroke ?? 'down']),
    ...chords.filter(symbol => !isOpenStrings(parseChord(symbol))),
  ];
}

function destinationNeeds(opens?: Destination): Needs {
  switch (opens?.screen) {
    case 'Song': {
      const { bars, meter, rhythmId } = byId(SONGS, opens.params.songId);
      return bars.flatMap(({ beats, chords }) => [
        rhythmId,
        beats !== BEATS[meter] && 'odd bars',
        chords.length > 1 && 'shared bars',
        ...chords,
      ]);
    }
    case 'Drill':
      return [
        DRILL_NEEDS[opens.params.drillId],
        ...(opens.shapes?.split(' ') ?? []),
      ];
    case 'ShapeDrill':
      return [opens.shape];
    default:
      return [];
  }
}

/** Nothing is named, shown, played or opened before the lesson that teaches it. */
export function checkOrder(lessons: Lesson[]): void {
  const taught = new Set<string>();
  for (const lesson of lessons) {
    const wording = wordingOf(lesson);
    const presented = [
      ...Object.entries(TERMS).map(
        ([idea, words]) => words.test(wording) && idea,
      ),
      ...shownChords(lesson).flatMap(chordNeeds),
      ...examplesOf(lesson).flatMap(exampleNeeds),
    ];
    for (const idea of lesson.teaches) {
      assert(
        presented.includes(idea),
        `${lesson.id}: claims to teach ${idea}, and does not present it`,
      );
      taught.add(idea);
    }
    const opened = tasksOf(lesson).flatMap(({ opens }) =>
      destinationNeeds(opens),
    );
    for (const need of [...presented, ...opened]) {
      assert(
        !need || taught.has(need),
        `${lesson.id}: uses ${need} before it is taught`,
      );
    }
  }
}
