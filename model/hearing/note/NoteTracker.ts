import { clamp, sequence } from '../../range';
import { sum } from '../../statistics';
import type { Band } from '../front/Band';
import { SLICES_PER_BLOCK, type Block } from '../front/block';
import { PartialBlend } from './PartialBlend';
import { PartialTrack, type Fit, type Glance } from './PartialTrack';
import { pegJump } from './pegJump';
import { acrossPluck } from './repluck';

const PARTIALS = 4;
/** Nearer to half the rate, a partial meets its own mirror image. */
const HIGHEST_SHARE_OF_RATE = 0.47;
/** In slices. The fit looks back further only while noise or a wobble leaves it unsure. */
const WINDOW = { min: 16, max: 44 };
const FIRST_WINDOW = { min: 4, max: 8 };
const WANTED_ERROR_CENTS = 0.15;
/** A dying note gives no reading rather than one that swings. A new one may be rough. */
const WORST_ERROR_CENTS = 2;
const WORST_FIRST_ERROR_CENTS = 8;
/** A partial that keeps under a tenth of its power for a block was damped. */
const DAMPED_SHARE = 0.1;
/** The note must stand above the noise in some partial at least every third block. */
const AUDIBLE_SNR = 1.5;
const CLEAN_SNR = 25;
const LONGEST_MASKING = 2;
const MISSES_UNTIL_LOST = 8;

/** The note being followed, in one block. */
export interface Note {
  /** Null while it is masked or in doubt. */
  hz: number | null;
  power: number;
  /** Its partials, and how many slices of it they hold. */
  bands: readonly Band[];
  age: number;
}

/** Follows one named note from block to block through its first four partials. */
export class NoteTracker {
  private readonly tracks = sequence(PARTIALS).map(() => new PartialTrack());
  private partials: PartialTrack[] = [];
  private blend = new PartialBlend(0);
  private glances: Glance[] = [];
  private fits: Fit[] = [];
  private hz = 0;
  private age = 0;
  private hzBefore = 0;
  private window = 0;
  private errorCents = 0;
  private misses = MISSES_UNTIL_LOST;
  private maskedBlocks = 0;

  /** Takes up a note near `namedHz` that began `slicesAgo`. */
  start(block: Block, namedHz: number, slicesAgo: number): Note {
    const slices = clamp(slicesAgo - 1, FIRST_WINDOW);
    this.partials = this.tracks.slice(
      0,
      (HIGHEST_SHARE_OF_RATE * block.rate) / namedHz,
    );
    const listenAt = (noteHz: number): Glance[] =>
      this.partials.map((partial, i) =>
        partial.start(block, (i + 1) * noteHz, slices),
      );
    // The name is rough in noise, and the loudest clear partial knows better.
    const [lead] = listenAt(namedHz)
      .filter(({ clear }) => clear)
      .sort((a, b) => b.power - a.power);
    const hz = namedHz * 2 ** ((lead?.cents ?? 0) / 1200);
    this.glances = listenAt(hz);
    this.hzBefore = this.misses <= LONGEST_MASKING ? this.hz : 0;
    this.blend = new PartialBlend(this.partials.length);
    this.hz = hz;
    this.age = this.window = slices - 1;
    this.misses = this.maskedBlocks = 0;
    return this.report(this.measure(WORST_FIRST_ERROR_CENTS));
  }

  /** Null once the note is lost. */
  follow(block: Block): Note | null {
    if (block.afterGap || this.misses >= MISSES_UNTIL_LOST) {
      this.stop();
      return null;
    }
    const before = this.glances;
    this.glances = this.partials.map((partial, i) =>
      partial.follow(block, (i + 1) * this.hz),
    );
    this.age += SLICES_PER_BLOCK;
    if (this.hasGone(before)) {
      this.window = 0;
      return this.report(false);
    }
    const jumpCents =
      this.misses === 0 ? pegJump(this.glances, this.blend.stretch) : 0;
    if (jumpCents !== 0) {
      this.hz *= 2 ** (jumpCents / 1200);
      this.window = 1;
      return this.report(true);
    }
    this.resizeWindow();
    const isNew = this.misses === 0 && this.window < 3 * SLICES_PER_BLOCK;
    return this.report(
      this.measure(isNew ? WORST_FIRST_ERROR_CENTS : WORST_ERROR_CENTS),
    );
  }

  stop(): void {
    this.misses = MISSES_UNTIL_LOST;
  }

  private report(heard: boolean): Note {
    this.misses = heard ? 0 : this.misses + 1;
    return {
      hz: heard ? acrossPluck(this.hzBefore, this.hz, this.age) : null,
      power: sum(this.glances.map(({ power }) => power)),
      bands: this.partials.map(({ band }) => band),
      age: this.age,
    };
  }

  private hasGone(before: Glance[]): boolean {
    let damped = 0;
    let ringing = 0;
    this.glances.forEach(({ kept, snr, clear }, i) => {
      // The cleaner a partial was, the more its going or staying tells.
      const vote =
        this.fits[i].weight > 0 ? Math.log(1.1 + before[i].snr / 4) : 0;
      if (kept < DAMPED_SHARE) {
        damped += vote;
      } else if (snr >= AUDIBLE_SNR || clear) {
        ringing += vote;
      }
    });
    this.maskedBlocks = ringing > 0 ? 0 : this.maskedBlocks + 1;
    // Noise adds power, so a clean note that left its pitch without any was not masked.
    const left =
      ringing === 0 &&
      before.some(({ snr }, i) => snr > CLEAN_SNR && this.glances[i].kept < 1);
    // A hand stops every partial, and a beat only one.
    return left || damped > 2 * ringing + 0.5;
  }

  private resizeWindow(): void {
    const grown = this.window + SLICES_PER_BLOCK;
    let wanted = this.window;
    if (this.errorCents > WANTED_ERROR_CENTS) {
      wanted = grown;
    } else if (this.errorCents < WANTED_ERROR_CENTS / 2) {
      wanted -= SLICES_PER_BLOCK;
    }
    this.window = Math.min(grown, clamp(wanted, WINDOW));
  }

  private measure(worstErrorCents: number): boolean {
    const fits = this.partials.map(partial => partial.fit(this.window));
    const weight = sum(fits.map(fit => fit.weight));
    this.fits = fits;
    this.errorCents = 1 / Math.sqrt(weight);
    if (
      this.errorCents > worstErrorCents ||
      this.maskedBlocks > LONGEST_MASKING
    ) {
      return false;
    }
    this.hz *= 2 ** (this.blend.cents(fits, weight) / 1200);
    return true;
  }
}
