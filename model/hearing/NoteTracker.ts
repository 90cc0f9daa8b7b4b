import {
  checkName,
  commonOrder,
  isInStep,
  isLoud,
  leadPartial,
} from './octave';
import { PartialBlend } from './PartialBlend';
import { PartialTrack } from './PartialTrack';
import { pegJump } from './pegJump';
import { SLICES_PER_FRAME } from './SignalHistory';

/** The fit looks back four frames, and up to eleven only while noise leaves it unsure. */
const SHORTEST_WINDOW = 16;
const LONGEST_WINDOW = 44;
const WANTED_ERROR_CENTS = 0.15;
/** A dying note gives no reading rather than one that swings. A new one may be rough. */
const WORST_ERROR_CENTS = 2;
const WORST_FIRST_ERROR_CENTS = 8;
/** A partial that keeps under a tenth of its power for a frame was damped. */
const DAMPED_SHARE = 0.1;
/** The note must stand above the noise in some partial at least every third frame. */
const AUDIBLE_SNR = 1.5;
const LONGEST_MASKING = 2;
const LEAST_SUPPORT = 0.3;
const MISSES_UNTIL_LOST = 8;
/** By the sixth frame, each real partial has kept in step for three. */
const OCTAVE_CHECK_AGE = 6 * SLICES_PER_FRAME;
const FRAMES_IN_STEP = 3;

/** Follows one named note from frame to frame through its first four partials. */
export class NoteTracker {
  readonly partials = [1, 2, 3, 4].map(order => new PartialTrack(order));
  /** The latest pitch. It is this frame's reading only while `heard`. */
  hz = 0;
  heard = false;
  active = false;
  /** Slices followed since the note was named. */
  age = 0;

  private readonly blend = new PartialBlend(this.partials);
  private readonly framesInStep = new Uint8Array(this.partials.length);
  private rate = 0;
  private window = 0;
  private errorCents = 0;
  private misses = 0;
  private maskedFrames = 0;

  constructor(private readonly samples: Int32Array) {}

  /** Takes up a note near `hz` that has sounded for the newest `slices`. */
  start(hz: number, rate: number, slices: number): void {
    this.rate = rate;
    this.hz = hz;
    this.listenAfresh(slices);
    const correction = checkName(this.partials, slices <= SLICES_PER_FRAME);
    if (correction === null) {
      this.stop();
      return;
    }
    this.hz *= correction;
    this.listenAfresh(slices);
    this.age = this.window = slices - 1;
    this.misses = this.maskedFrames = 0;
    this.blend.clear();
    this.framesInStep.fill(0);
    this.active = this.heard = this.measure(WORST_FIRST_ERROR_CENTS);
  }

  stop(): void {
    this.active = this.heard = false;
  }

  follow(): void {
    this.age += SLICES_PER_FRAME;
    let damped = 0;
    let ringing = 0;
    for (let i = 0; i < this.partials.length; i++) {
      const partial = this.partials[i];
      // The cleaner a partial was, the more its going or staying tells.
      const vote = partial.weight > 0 ? Math.log(1.1 + partial.snr / 4) : 0;
      partial.listen(
        this.samples,
        this.omega(),
        SLICES_PER_FRAME,
        SLICES_PER_FRAME,
      );
      if (partial.kept < DAMPED_SHARE) {
        damped += vote;
      } else if (partial.snr >= AUDIBLE_SNR || partial.clear) {
        ringing += vote;
      }
    }
    this.maskedFrames = ringing > 0 ? 0 : this.maskedFrames + 1;

    const jumpCents =
      this.misses > LONGEST_MASKING
        ? 0
        : pegJump(this.partials, this.blend.stretch);
    if (damped > ringing + 0.5) {
      this.window = 0;
      this.heard = false;
    } else if (jumpCents !== 0) {
      this.hz *= 2 ** (jumpCents / 1200);
      this.window = 1;
      this.heard = true;
    } else {
      this.resizeWindow();
      const isNew = this.heard && this.window < 3 * SLICES_PER_FRAME;
      this.heard = this.measure(
        isNew ? WORST_FIRST_ERROR_CENTS : WORST_ERROR_CENTS,
      );
    }
    this.misses = this.heard ? 0 : this.misses + 1;
    this.active = this.misses < MISSES_UNTIL_LOST;
    if (this.age < OCTAVE_CHECK_AGE + SLICES_PER_FRAME) {
      this.confirmOctave();
    }
  }

  private omega(): number {
    return (2 * Math.PI * this.hz) / this.rate;
  }

  private listenAfresh(slices: number): void {
    for (const partial of this.partials) {
      partial.clearMemory();
      // The oldest slice only fills the first half of the band's window.
      partial.listen(this.samples, this.omega(), slices, slices - 2);
    }
  }

  /** A voice that passed for a faint fundamental has wandered off by now. */
  private confirmOctave(): void {
    const { partials, framesInStep } = this;
    const lead = leadPartial(partials);
    for (let i = 0; lead && i < partials.length; i++) {
      framesInStep[i] += Number(
        isInStep(partials[i], lead) || isLoud(partials[i], lead),
      );
    }
    if (this.age >= OCTAVE_CHECK_AGE) {
      const order = commonOrder(
        partials.filter((_, i) => framesInStep[i] >= FRAMES_IN_STEP),
      );
      if (order > 1) {
        this.start(this.hz * order, this.rate, 2 * SLICES_PER_FRAME);
      }
    }
  }

  private resizeWindow(): void {
    const grown = this.window + SLICES_PER_FRAME;
    let wanted = this.window;
    if (this.errorCents > WANTED_ERROR_CENTS) {
      wanted = grown;
    } else if (this.errorCents < WANTED_ERROR_CENTS / 2) {
      wanted -= SLICES_PER_FRAME;
    }
    this.window = Math.min(
      grown,
      LONGEST_WINDOW,
      Math.max(SHORTEST_WINDOW, wanted),
    );
  }

  private measure(worstErrorCents: number): boolean {
    const { partials } = this;
    let weight = 0;
    let support = 0;
    for (let i = 0; i < partials.length; i++) {
      partials[i].fit(this.window);
      weight += partials[i].weight;
      support = Math.max(support, partials[i].support);
    }
    this.errorCents = 1 / Math.sqrt(weight);
    if (
      this.errorCents > worstErrorCents ||
      support < LEAST_SUPPORT ||
      this.maskedFrames > LONGEST_MASKING
    ) {
      return false;
    }
    const cents = this.blend.cents();
    this.blend.learn(cents, weight);
    this.hz *= 2 ** (cents / 1200);
    return true;
  }
}
