import { sequence } from '../../model/range';

/** Where a player who knows the neck would find a note. */
export function placeOf(note, { prompt, firstFret = 1, fretCount }, midi) {
  const places = [0, ...sequence(fretCount, firstFret)].flatMap(fret =>
    midi.map((open, string) => ({
      course: Math.floor(string / 2),
      fret,
      away: open + fret - note,
    })),
  );
  return places.findLast(
    ({ away }) => (prompt === 'staff' ? away : away % 12) === 0,
  );
}

export function strokeTimesMs({ grid: { slots, slotsPerBeat }, bpm, bars }) {
  return bars
    .flatMap(() => slots)
    .flatMap((stroke, slot) =>
      stroke ? [(slot * 60_000) / bpm / slotsPerBeat] : [],
    );
}
