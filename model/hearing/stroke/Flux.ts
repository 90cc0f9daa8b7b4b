import { CLICKS } from '../../synthesis/tones';
import { SLICE, type Block } from '../front/block';
import { Spectrum } from '../front/Spectrum';

const LOWEST_BIN = 3;
/** The strings' fundamentals lie under this, and the drills' clicks above it. */
const STRINGS_HZ = 1000;
/** About the rounding of a 16-bit sample. */
const FAINTEST_POWER = 10;
/** The share of a click's power that spills one bin away, falling with the square of the distance. */
const SPILL = 0.3;
/** A click's bin leaps, and stands over those four away, this many times. */
const CLICK = { leap: 300, prominence: 10, slices: 7 };

/** One slice of sound. `flux` and `level` add up eighth roots of power, so that many faint bins outweigh one loud one. */
export interface Moment {
  /** What the bins have gained in two slices, treble counting most, less what a click would explain. */
  flux: number;
  level: number;
  stringPower: number;
  clickPower: number;
  /** A click hides what the room and the strings add, so a low flux here is no lull. */
  inClick: boolean;
}

/** Whether the app's click may sound. Allowing for it dulls a note that has a partial at its pitch. */
export type Company = 'withClick' | 'alone';

const NO_CLICK = { centre: 0, power: 0, gain: 0, begins: false };

/** Measures how much of the spectrum is new. */
export class Flux {
  /** Four slices in a row, oldest first. The third is the one measured. */
  private readonly spectra = [0, 1, 2, 3].map(() => new Spectrum(2 * SLICE));
  private slicesSinceClick = Infinity;

  constructor(private readonly company: Company) {}

  /** Takes in the next slice, and measures the one before it: a click's edge spills before its pitch shows. */
  advance(block: Block, slicesAgo: number): Moment {
    const { spectra } = this;
    const [newest] = spectra.splice(0, 1);
    newest.measure(block, slicesAgo);
    spectra.push(newest);
    const { hzPerBin } = newest;
    const [before, , now, next] = spectra.map(({ power }) => power);

    const [plain, accent] = [CLICKS.plain, CLICKS.accent].map(({ hz }) => {
      if (this.company === 'alone') {
        return NO_CLICK;
      }
      const centre = hz / hzPerBin;
      const bin = Math.round(centre);
      const beside = next[bin - 4] + next[bin + 4];
      return {
        centre,
        power: now[bin],
        gain: Math.max(0, now[bin] - before[bin], next[bin] - before[bin]),
        begins:
          next[bin] >
          Math.max(CLICK.leap * before[bin], CLICK.prominence * beside),
      };
    });
    this.slicesSinceClick =
      plain.begins || accent.begins ? 0 : this.slicesSinceClick + 1;

    const { sqrt } = Math;
    const lastStringBin = STRINGS_HZ / hzPerBin;
    let flux = 0;
    let level = 0;
    let stringPower = 0;
    for (let bin = LOWEST_BIN; bin < now.length; bin++) {
      const power = now[bin];
      const size = sqrt(sqrt(sqrt(power)));
      const fromPlain = bin - plain.centre;
      const fromAccent = bin - accent.centre;
      const spill =
        plain.gain / (fromPlain * fromPlain) +
        accent.gain / (fromAccent * fromAccent);
      const explained = FAINTEST_POWER + before[bin] + SPILL * spill;
      level += bin * size;
      if (power > explained) {
        flux += bin * (size - sqrt(sqrt(sqrt(explained))));
      }
      if (bin < lastStringBin) {
        stringPower += power;
      }
    }
    return {
      flux,
      level,
      stringPower,
      clickPower: Math.max(plain.power, accent.power),
      inClick: this.slicesSinceClick < CLICK.slices,
    };
  }
}
