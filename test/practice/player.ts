import { INTERVALS } from '../../model/drills/question';
import { sequence } from '../../model/range';
import { voicingFaults } from '../../model/theory/chords';

/** Where a player who knows the neck would find a note. */
function placeOf(note, { prompt, firstFret = 1, fretCount }, midi) {
  const places = [0, ...sequence(fretCount, firstFret)].flatMap(fret =>
    midi.map((open, string) => ({
      course: Math.floor(string / 2),
      fret,
      away: open + fret - note,
    })),
  );
  return places.findLast(
    ({ away }) =>
      (['staff', 'phrase'].includes(prompt) ? away : away % 12) === 0,
  );
}

export function strokeTimesMs({ grid: { slots, slotsPerBeat }, bpm, bars }) {
  return bars
    .flatMap(() => slots)
    .flatMap((stroke, slot) =>
      stroke ? [(slot * 60_000) / bpm / slotsPerBeat] : [],
    );
}

const tap = (course, fret) => ({ type: 'tap', position: { course, fret } });

const ANSWERS = {
  choice({ sound: { notes }, options }, _, slip) {
    const fitting = options.filter(({ chord, interval }) =>
      chord
        ? !voicingFaults({ root: Math.min(...notes) % 12, type: chord }, notes)
        : INTERVALS[Math.abs(notes[0] - notes[1]) - 1] === interval,
    );
    expect(fitting).toHaveLength(1);
    const option = (options.indexOf(fitting[0]) + slip) % options.length;
    return [{ type: 'choose', option }];
  },
  notes: (question, midi, slip) =>
    question.notes.map((note, i) => {
      const { course, fret } = placeOf(note, question, midi);
      return tap(course, i === question.notes.length - 1 ? fret + slip : fret);
    }),
  change({ from, to, seconds }, _, slip) {
    const { frets } = to.grip;
    const fingers = frets.flatMap((wanted, course) => {
      const fret = Math.max(0, wanted) + slip;
      return fret === from.grip.frets[course] ? [] : [tap(course, fret)];
    });
    const mutes = frets.flatMap((fret, course) =>
      fret < 0 ? [tap(course, 0)] : [],
    );
    return [...fingers, ...mutes, { type: 'wait', seconds }];
  },
  timed(question, _, slip) {
    const tapsMs = strokeTimesMs(question).flatMap(at =>
      slip ? [at, at + 1] : [at],
    );
    return [{ type: 'play', tapsMs, byMicrophone: false }];
  },
};

/** Works an answer out from what is heard or shown, then gives it, or with a `slip` of 1 gives one that is a step off. */
export function movesFor(question, midi, slip = 0) {
  return ANSWERS[question.kind](question, midi, slip);
}
