import { BLOCK, SLICE, SLICES_PER_BLOCK, type Block } from '../front/block';
import { powerOf } from '../front/peaks';
import { Spectrum } from '../front/Spectrum';
import type { Compass } from './compass';
import { addSalience, type Salience } from './salience';
import { steadyTones, tonesOf, type Tone } from './tones';

/** In slices after a stroke: where the first look begins, once the thump is over, and where the last one ends. */
const LOOKS = { from: 4, until: 52, perBlock: 2 };
/** A tone is steady if it was there this many looks earlier. */
const STEADY_LOOKS = 2;
/** The hand may still be crossing the strings until steady tones hold this much of the power, or until this slice. */
const SETTLED = { share: 0.95, surelyBy: 36 };
/** A sound this many times louder than the stroke left is another strum, whose stroke has not been told yet. */
const NEXT_STRUM_LEAP = 20;
/** The short spectrum fits between quick strokes, but runs together notes that are closer than this. */
const SHORT_RESOLVES_HZ = 31;
/** A slow thumb makes several strokes. They are one strum while they come this close, for this many slices. */
const ONE_STRUM = { gap: 20, length: 48 };
/** A stroke is timed at its middle, this long after its first string. */
const LEAD_SLICES = 3;

/** A strum's notes after its last look but one, and after its last. */
type Findings = [earlier: Salience, latest: Salience];

/** Its times count slices from its first stroke. */
interface Strum {
  spectrum: Spectrum;
  age: number;
  lastStroke: number;
  looks: Tone[][];
  findings: Findings;
  named: boolean;
}

const nextLookEnd = ({ spectrum, looks }: Strum): number =>
  LOOKS.from + spectrum.size / SLICE + looks.length * SLICES_PER_BLOCK;

const isLookDue = (strum: Strum): boolean =>
  !strum.named &&
  nextLookEnd(strum) <= Math.min(strum.age, strum.lastStroke + LOOKS.until);

/** Adds the next look to the strum, and tells whether it may be named. */
function look(strum: Strum, block: Block, compass: Compass): boolean {
  const { spectrum, looks, age } = strum;
  const end = nextLookEnd(strum);
  spectrum.measure(block, age - end);
  const tones = tonesOf(spectrum);
  const steady = steadyTones(tones, looks[looks.length - STEADY_LOOKS] ?? []);
  looks.push(tones);
  const [, known] = strum.findings;
  strum.findings = [known, addSalience(known, steady, compass)];
  const power = powerOf(tones);
  const struck = looks[Math.ceil(strum.lastStroke / SLICES_PER_BLOCK)] ?? tones;
  return (
    power < NEXT_STRUM_LEAP * powerOf(struck) &&
    (end >= SETTLED.surelyBy || powerOf(steady) > SETTLED.share * power)
  );
}

function includesStroke(strum: Strum, at: number): boolean {
  // A stroke is told late, so the looks that named a chord may already have held it.
  const heldByLooks =
    at < nextLookEnd(strum) - (STEADY_LOOKS + 1) * SLICES_PER_BLOCK;
  return (
    (strum.named && heldByLooks) ||
    at < Math.min(ONE_STRUM.length, strum.lastStroke + ONE_STRUM.gap)
  );
}

/** Looks at each strum every four slices as it rings, and adds up the notes in it. */
export class StrumSurvey {
  private readonly short = new Spectrum(2 * BLOCK);
  private readonly long = new Spectrum(4 * BLOCK);
  private strum: Strum | null = null;

  /** What the latest strum has shown so far, in each block that adds to it. */
  hear(
    block: Block,
    strokeSlicesAgo: number | null,
    compass: Compass,
  ): Findings | null {
    const strum = (this.strum = this.follow(block, strokeSlicesAgo, compass));
    let isSettled = false;
    for (let i = 0; i < LOOKS.perBlock && isLookDue(strum); i++) {
      isSettled = look(strum, block, compass);
    }
    return isSettled ? strum.findings : null;
  }

  /** The strum has been named, or needs no name. */
  stop(): void {
    if (this.strum) {
      this.strum.named = true;
    }
  }

  private follow(
    block: Block,
    strokeSlicesAgo: number | null,
    compass: Compass,
  ): Strum {
    // Whatever sounds as listening begins is the first strum.
    const strum = this.strum ?? this.begin(0, compass);
    strum.age += SLICES_PER_BLOCK;
    if (strokeSlicesAgo === null) {
      return strum;
    }
    const age = Math.round(strokeSlicesAgo);
    if (includesStroke(strum, strum.age - age)) {
      strum.lastStroke = strum.age - age;
      return strum;
    }
    const next = this.begin(age, compass);
    next.spectrum.measureBefore(block, age + LEAD_SLICES);
    return next;
  }

  private begin(age: number, { closestHz }: Compass): Strum {
    const spectrum = closestHz > SHORT_RESOLVES_HZ ? this.short : this.long;
    return {
      spectrum,
      age,
      lastStroke: 0,
      looks: [],
      findings: [new Map(), new Map()],
      named: false,
    };
  }
}
