import assert from 'node:assert/strict';
import { byId } from '../../../content/byId';
import { DRILLS } from '../../../content/drillList';
import { exampleGrid } from '../../../content/lessons/exampleGrid';
import music from '../../../locales/en/music.json';
import type { Destination, Lesson, Task } from '../../../model/lessons/lesson';
import { clamp } from '../../../model/range';
import { TEMPO_RANGE } from '../../../model/records/songs';
import { examplesOf, tasksOf } from './parts';

/** The words by which a task asks for each screen. */
const ASKS_FOR: Record<Destination['screen'], RegExp> = {
  Tuner: /tuner/,
  Simulation: /Simulation/,
  Drill: /(?<!shape) drill|trainer|dictation|sight reading/,
  ShapeDrill: /shape drill/,
  Song: /\b(the|this) (\S+ )?(song|chart|study)/i,
  Chords: /in Chords/,
  Scales: /in Scales/,
  Drone: /drone/,
  Capo: /capo tool/,
  Metronome: /metronome/,
  Recorder: /\brecord\b/i,
};

/** What a screen is opened on, which its task must name. */
function subjectsOf(opens: Destination): string[] {
  const named = (shape: string): string => `{${shape}}`;
  switch (opens.screen) {
    case 'Drill':
      return [
        byId(DRILLS, opens.params.drillId).title.en.toLowerCase(),
        ...(opens.shapes?.split(' ').map(named) ?? []),
      ];
    case 'Scales':
      return [
        `${named(opens.shape)} ${music.scales[opens.type].toLowerCase()}`,
      ];
    default:
      return 'shape' in opens ? [named(opens.shape)] : [];
  }
}

function tempoOf(opens?: Destination): string[] {
  const params = (opens && 'params' in opens && opens.params) || {};
  if ('tempoPct' in params && params.tempoPct !== 100) {
    return [`${params.tempoPct}%`];
  }
  return 'bpm' in params ? [`${params.bpm} BPM`] : [];
}

function checkTask(lesson: Lesson, { text: { en: text }, opens }: Task): void {
  const { id } = lesson;
  const asked = Object.entries(ASKS_FOR).flatMap(([screen, words]) =>
    words.test(text) ? screen : [],
  );
  assert(
    asked.join() === (opens?.screen ?? ''),
    `${id}: a task asks for ${asked.join(' and ') || 'nothing'} and opens ${opens?.screen ?? 'nothing'}`,
  );
  const tempos = text.match(/\d+( BPM|%)|(?<=\bat )\d+/g) ?? [];
  assert(
    tempos.join() === tempoOf(opens).join(),
    `${id}: a task names the tempo "${tempos}" and opens at "${tempoOf(opens)}"`,
  );
  for (const subject of opens ? subjectsOf(opens) : []) {
    assert(
      text.includes(subject),
      `${id}: a task opens ${subject} without asking for it`,
    );
  }

  const strums = examplesOf(lesson).filter(example => 'bars' in example);
  if (opens?.screen === 'Song') {
    const { tempoPct } = opens.params;
    assert(
      clamp(tempoPct, TEMPO_RANGE) === tempoPct,
      `${id}: tempo out of range`,
    );
  } else if (opens?.screen === 'Metronome') {
    assert(
      strums.every(
        example => exampleGrid(example).meter === opens.params?.meter,
      ),
      `${id}: the metronome opens in another meter than the example's`,
    );
  } else if (opens?.screen === 'Drill' && opens.params.drillId === 'strum') {
    assert(
      strums.some(
        example =>
          'rhythmId' in example && example.rhythmId === opens.params.rhythmId,
      ),
      `${id}: the trainer opens on a strum that no example plays`,
    );
  }
}

/** A task opens what its text asks for, and nothing else. */
export function checkTasks(lesson: Lesson): void {
  tasksOf(lesson).forEach(task => checkTask(lesson, task));
}
