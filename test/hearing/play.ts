import { midiOfHz } from '../../model/theory/pitch';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { replayFrames } from '../../scripts/replayFrames';
import { Scene } from '../support/signals';

/** String 3 is selected, in temple natural shifted to make it `note`. */
export function play(scene, note, a4Hz = 440) {
  const midi = TEMPLE_NATURAL.map(each => each + note - 69);
  const { ticks, strums, frames } = replayFrames(
    Array.isArray(scene) ? scene : scene.frames(),
    { midi, selected: 2, a4Hz },
  );
  const between = (from, to) =>
    frames.filter(({ atMs }) => atMs > 1000 * from && atMs < 1000 * to);
  const cents = (from, to) =>
    between(from, to).map(({ hz }) => hz && 100 * (midiOfHz(hz, a4Hz) - note));
  const worst = (from, to) =>
    Math.max(...cents(from, to).map(each => Math.abs(each ?? Infinity)));
  return { ticks, strums, frames, between, cents, worst };
}

export const room = (seconds, seed, options?) =>
  new Scene(seconds, { seed, ...options });
