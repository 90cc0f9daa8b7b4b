import { sum } from '../statistics';
import { chordPitches, type Chord } from '../theory/chords';
import { chordsOfKey } from '../theory/keys';
import { pitchClass } from '../theory/pitch';
import type { Key } from '../theory/spelling';

const C_MAJOR: Key = { tonic: 0, minor: false };

function keyOf(chord: Chord): Key {
  return {
    tonic: chord.root,
    minor: chordPitches(chord).includes(pitchClass(chord.root + 3)),
  };
}

function isSame(a: Key, b: Key): boolean {
  return a.tonic === b.tonic && a.minor === b.minor;
}

/**
 * The key that holds most of a song's `chords`, given in order of first use. Relative keys hold
 * the same ones, so the `last` chord decides, then the first. A seventh is seldom home.
 */
export function guessKey(chords: Chord[], last?: Chord): Key {
  const candidates = chords.map(keyOf);
  const isHome = (key: Key, chord?: Chord): number =>
    Number(
      chord !== undefined && chord.type !== '7' && isSame(key, keyOf(chord)),
    );
  const scores = candidates.map((key, i) => {
    if (candidates.findIndex(other => isSame(other, key)) < i) {
      return 0;
    }
    const own = chordsOfKey(key).map(keyOf);
    const held = candidates.map(used =>
      Number(own.some(each => isSame(each, used))),
    );
    return sum(held) + 1.2 * isHome(key, last) + 0.5 * isHome(key, chords[0]);
  });
  return candidates[scores.indexOf(Math.max(...scores))] ?? C_MAJOR;
}
