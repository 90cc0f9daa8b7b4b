import { clamp } from '../../range';
import { centsBetween } from '../../theory/pitch';
import { isOvertone, type Peak } from '../front/peaks';

/** Pitches nearer than this are the strings of one course. */
const OTHER_NOTE_CENTS = 90;
const NOTES_NEEDED = { min: 2, max: 3 };
/** One gliding syllable leaves several peaks, but no further apart than this. */
const GLIDE_CENTS = 370;
/** Against the tuning's lowest and highest notes. */
const RANGE = { min: 0.88, max: 1.15 };
/** Against the strongest peak. One that is on no open note may be the body's or a voice's, so it needs more. */
const OPEN_NOTE = { cents: 50, share: 0.03 };
const OTHER_NOTE_SHARE = 0.15;

const distinct = (pitches: number[]): number[] =>
  pitches.filter((hz, i) =>
    pitches
      .slice(0, i)
      .every(
        lower =>
          centsBetween(hz, lower) > OTHER_NOTE_CENTS && !isOvertone(hz, lower),
      ),
  );

const spanOf = (pitches: number[]): number =>
  centsBetween(pitches[pitches.length - 1], pitches[0]);

/** Whether several courses were struck, open or fretted. `openHz` is the tuning's notes, lowest first. */
export function isStrum(peaks: Peak[], openHz: number[]): boolean {
  const strongest = Math.max(...peaks.map(({ power }) => power));
  const inRange = peaks.filter(
    ({ hz }) =>
      hz > RANGE.min * openHz[0] && hz < RANGE.max * openHz[openHz.length - 1],
  );
  const isOpen = ({ hz }: Peak): boolean =>
    openHz.some(each => Math.abs(centsBetween(hz, each)) < OPEN_NOTE.cents);
  const notes = inRange.filter(
    peak =>
      peak.power >
      (isOpen(peak) ? OPEN_NOTE.share : OTHER_NOTE_SHARE) * strongest,
  );
  const heard = distinct(notes.map(({ hz }) => hz));
  const open = distinct(openHz);
  return (
    heard.length >= clamp(open.length, NOTES_NEEDED) &&
    spanOf(heard) > Math.min(GLIDE_CENTS, spanOf(open) - OPEN_NOTE.cents)
  );
}
