import { BLOCK, SLICES_PER_BLOCK, type Block } from '../front/block';
import { Spectrum } from '../front/Spectrum';
import { addSalience, type Compass, type Salience } from './salience';
import { steadyTones, tonesOf, type Tone } from './tones';

/** In slices after a stroke. The first look only shows which of the next one's tones are steady. */
const LOOKS = { first: 24, every: 8, until: 56 };
/** A slow thumb makes several strokes. They are one strum while they come this close, for this many slices. */
const ONE_STRUM = { gap: 20, length: 48 };
/** A stroke is timed at its middle, this long after its first string. */
const LEAD_SLICES = 3;

/** Its times count slices from its first stroke. */
interface Strum {
  age: number;
  lastStroke: number;
  nextLook: number;
  named: boolean;
  tones: Tone[];
  salience: Salience;
}

/** Looks at each strum a few times as it rings, and adds up the notes in it. */
export class StrumSurvey {
  private readonly spectrum = new Spectrum(4 * BLOCK);
  /** Whatever sounds as listening begins is the first. */
  private strum = strumAged(0);

  /** What the latest strum has shown so far, in each block that adds to it. */
  hear(
    block: Block,
    strokeSlicesAgo: number | null,
    compass: Compass,
  ): Salience | null {
    this.strum.age += SLICES_PER_BLOCK;
    if (strokeSlicesAgo !== null) {
      this.takeStroke(block, Math.round(strokeSlicesAgo));
    }
    const { strum, spectrum } = this;
    if (
      strum.named ||
      strum.age < strum.nextLook ||
      strum.nextLook >= strum.lastStroke + LOOKS.until
    ) {
      return null;
    }
    spectrum.measure(block, strum.age - strum.nextLook);
    const tones = tonesOf(spectrum);
    strum.salience = addSalience(
      strum.salience,
      steadyTones(tones, strum.tones),
      compass,
    );
    strum.tones = tones;
    strum.nextLook += LOOKS.every;
    return strum.salience;
  }

  /** The strum has been named. */
  stop(): void {
    this.strum.named = true;
  }

  private takeStroke(block: Block, slicesAgo: number): void {
    const { age, lastStroke, nextLook, named } = this.strum;
    const at = age - slicesAgo;
    // A stroke is told late, so the two looks that named a chord may already have held it.
    const wasNamed = named && at < nextLook - 2 * LOOKS.every;
    if (
      wasNamed ||
      at < Math.min(ONE_STRUM.length, lastStroke + ONE_STRUM.gap)
    ) {
      this.strum.lastStroke = at;
    } else {
      this.spectrum.measureBefore(block, slicesAgo + LEAD_SLICES);
      this.strum = strumAged(slicesAgo);
    }
  }
}

function strumAged(age: number): Strum {
  return {
    age,
    lastStroke: 0,
    nextLook: LOOKS.first,
    named: false,
    tones: [],
    salience: new Map(),
  };
}
