import { pitchClass } from '../../theory/pitch';

const FAINTEST_MEMBER = 0.2;
const LOUDEST_STRANGER = 0.4;
const OVER_STRANGER = 1.5;

/** The chord whose every note sounds, and clearly more than any other note. */
export function pickChord(
  profile: number[],
  chords: readonly (readonly number[])[],
): number | null {
  const strongest = Math.max(...profile);
  const margins = chords.map(notes => {
    const members = notes.map(pitchClass);
    const faintest =
      Math.min(...members.map(pitch => profile[pitch])) / strongest;
    const stranger =
      Math.max(...profile.filter((_, pitch) => !members.includes(pitch))) /
      strongest;
    const fits =
      faintest > Math.max(FAINTEST_MEMBER, OVER_STRANGER * stranger) &&
      stranger < LOUDEST_STRANGER;
    return fits ? faintest - stranger : 0;
  });
  const best = Math.max(...margins);
  return best > 0 ? margins.indexOf(best) : null;
}
