import { clamp } from '../../range';
import { centsBetween } from '../../theory/pitch';
import { isOvertone, powerOf, type Peak } from '../front/peaks';

/** Pitches nearer than this are the strings of one course. */
const OTHER_NOTE_CENTS = 90;
const NOTES_NEEDED = { min: 2, max: 3 };
/** One gliding syllable leaves several peaks, but no further apart than this. */
const GLIDE_CENTS = 370;
/** A voice, wind or a slam has more of its power than this well under the lowest string. */
const RUMBLE_SHARE = 0.25;
const UNDER_LOWEST = 0.88;
const OVER_HIGHEST = 1.15;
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
  const inRange = peaks.filter(({ hz }) => hz > UNDER_LOWEST * openHz[0]);
  const isOpen = ({ hz }: Peak): boolean =>
    openHz.some(each => Math.abs(centsBetween(hz, each)) < OPEN_NOTE.cents);
  const notes = inRange.filter(
    peak =>
      peak.power >
      (isOpen(peak) ? OPEN_NOTE.share : OTHER_NOTE_SHARE) * strongest,
  );
  const highest = OVER_HIGHEST * openHz[openHz.length - 1];
  const heard = distinct(notes.map(({ hz }) => hz).filter(hz => hz < highest));
  const open = distinct(openHz);
  return (
    powerOf(inRange) > (1 - RUMBLE_SHARE) * powerOf(peaks) &&
    heard.length >= clamp(open.length, NOTES_NEEDED) &&
    spanOf(heard) > Math.min(GLIDE_CENTS, spanOf(open) - OPEN_NOTE.cents)
  );
}
