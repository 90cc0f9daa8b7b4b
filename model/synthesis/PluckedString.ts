import type { Random } from '../random';

export const RING_SECONDS = 1.6;
export const MUTED_SECONDS = 0.09;
/** In dB a second. A palm mute is well past 60 dB down at 80 ms. */
const RING_DECAY = 30;
const MUTED_DECAY = 850;
/** How much faster a partial at this pitch fades than a very low one. */
const DULLING = { hz: 3000, decay: 45 };
const PLUCK_POINT = 0.17;
const END_FADE = 1024;

/** Writes one period of a plucked string's shape, peaking at `peak`. */
function excite(
  samples: Float32Array,
  count: number,
  omega: number,
  peak: number,
): void {
  const partials = Math.min(14, Math.floor(1 / omega));
  let highest = 0;
  for (let order = 1; order <= partials; order++) {
    const size = Math.sin(order * Math.PI * PLUCK_POINT) / order;
    // Spread phases keep the peak low, and so the note loud.
    const phase = (Math.PI * order * (order - 1)) / 5;
    for (let i = 0; i < count; i++) {
      samples[i] += size * Math.sin(order * omega * i + phase);
    }
  }
  for (let i = 0; i < count; i++) {
    highest = Math.max(highest, Math.abs(samples[i]));
  }
  for (let i = 0; i < count; i++) {
    samples[i] *= peak / highest;
  }
}

/** Karplus-Strong, rendered a piece at a time so that it need not hold the thread. */
export class PluckedString {
  private readonly delay: number;
  private readonly taps: [number, number, number];
  private readonly allpass: number;
  private next: number;

  /** `samples` must be silent to begin with. */
  constructor(
    readonly samples: Float32Array,
    private readonly note: { hz: number; sampleRate: number; muted: boolean },
    private readonly random: Random,
  ) {
    const { hz, sampleRate, muted } = note;
    const omega = (2 * Math.PI * hz) / sampleRate;
    const gain = 10 ** (-(muted ? MUTED_DECAY : RING_DECAY) / hz / 20);
    const loss =
      (1 - 10 ** (-DULLING.decay / hz / 10)) /
      Math.sin((Math.PI * DULLING.hz) / sampleRate) ** 2;
    const blend = (1 - Math.sqrt(Math.max(0, 1 - loss))) / 2;

    // An allpass supplies exactly the part of a sample that the delay and the low-pass leave over.
    const blendDelay =
      Math.atan2(blend * Math.sin(omega), 1 - blend + blend * Math.cos(omega)) /
      omega;
    const rest = sampleRate / hz - blendDelay;
    this.delay = Math.floor(rest - 0.5);
    const fraction = rest - this.delay;
    const allpass =
      Math.sin((omega * (1 - fraction)) / 2) /
      Math.sin((omega * (1 + fraction)) / 2);
    this.allpass = allpass;
    this.taps = [
      gain * allpass * (1 - blend),
      gain * (1 - blend + allpass * blend),
      gain * blend,
    ];

    this.next = this.delay + 2;
    excite(samples, this.next, omega, muted ? 0.4 : 0.8);
  }

  get isFinished(): boolean {
    return this.next === this.samples.length;
  }

  /** Makes sure that the first `count` samples are there. */
  renderTo(count: number): void {
    const {
      samples,
      delay,
      allpass,
      taps: [now, before, earlier],
    } = this;
    // A muted note is short, and its beginning is written last.
    const end = Math.min(samples.length, this.note.muted ? Infinity : count);
    if (end <= this.next) {
      return;
    }
    let out = samples[this.next - 1];
    let last = samples[this.next - delay - 1];
    let older = samples[this.next - delay - 2];
    for (let i = this.next; i < end; i++) {
      const delayed = samples[i - delay];
      samples[i] = out =
        now * delayed + before * last + earlier * older - allpass * out;
      older = last;
      last = delayed;
    }
    this.next = end;
    if (this.isFinished) {
      this.finish();
    }
  }

  private finish(): void {
    const { samples, note, random } = this;
    for (let i = 0; i < END_FADE; i++) {
      samples[samples.length - 1 - i] *= i / END_FADE;
    }
    // The nails' click in a chasquido.
    const click = note.muted ? Math.round(0.02 * note.sampleRate) : 0;
    for (let i = 0; i < click; i++) {
      samples[i] += (random() - 0.5) * 1.1 * (1 - i / click) ** 2;
    }
  }
}
