import type { OpenStrings } from '../model/hearing/hearing';
import { sequence } from '../model/range';
import { hzOfMidi } from '../model/theory/pitch';
import { STRING_COUNT } from '../model/theory/tuning';
import type { BrowserMicrophone } from './ports/BrowserMicrophone';

const PARTIALS = [0, 1, 0.55, 0.3, 0.2, 0.1];
/** Time constants: 25 dB a second, like nylon, and a hand laid on the strings. */
const DECAY_SECONDS = 0.35;
const DAMP_SECONDS = 0.01;
const RING_SECONDS = 3;
/** From one string to the next under a moving finger. */
const STRING_GAP_SECONDS = 0.008;
/** Scheduled a little ahead, so that a busy page does not bunch a strum up. */
const LEAD_SECONDS = 0.03;

interface Voice {
  oscillator: OscillatorNode;
  envelope: GainNode;
}

/** The fake frame source: an out-of-tune charango, or a sound file, in the virtual microphone's room. */
export class VirtualCharango {
  readonly cents = [-18, 12, -35, 7, -60, 22, -9, 40, -26, 15];
  private readonly ringing = new Map<number, Voice>();

  constructor(
    private readonly microphone: BrowserMicrophone,
    private readonly tuning: () => OpenStrings,
  ) {}

  /** Sounds the strings in the order given, with one stroke. */
  pluck(...strings: number[]): void {
    const room = this.microphone.virtualRoom();
    const { context } = room;
    const { midi, a4Hz } = this.tuning();
    const periodicWave = new PeriodicWave(context, { imag: PARTIALS });
    const gain = Math.min(0.3, 0.95 / strings.length);
    const strokeAt = context.currentTime + LEAD_SECONDS;

    strings.forEach((string, place) => {
      const frequency = hzOfMidi(midi[string], a4Hz);
      // Whole periods apart, or two true strings could cancel each other.
      const at =
        strokeAt +
        Math.round(place * STRING_GAP_SECONDS * frequency) / frequency;
      const oscillator = new OscillatorNode(context, {
        frequency,
        detune: this.cents[string],
        periodicWave,
      });
      const envelope = new GainNode(context, { gain });
      envelope.gain.setTargetAtTime(0, at, DECAY_SECONDS);
      oscillator.connect(envelope).connect(room);
      oscillator.start(at);
      oscillator.stop(at + RING_SECONDS);
      this.ringing.get(string)?.oscillator.stop(at);
      this.ringing.set(string, { oscillator, envelope });
    });
  }

  /** A downstroke meets string 10 first. */
  strum(direction: 'down' | 'up'): void {
    const strings = sequence(STRING_COUNT);
    this.pluck(...(direction === 'down' ? strings.reverse() : strings));
  }

  damp(): void {
    this.ringing.forEach(({ envelope: { gain, context } }) =>
      gain.setTargetAtTime(0, context.currentTime, DAMP_SECONDS),
    );
  }

  turn(string: number, cents: number): void {
    this.cents[string] = cents;
    const oscillator = this.ringing.get(string)?.oscillator;
    oscillator?.detune.setTargetAtTime(
      cents,
      oscillator.context.currentTime,
      0.02,
    );
  }

  async playFile(file: File): Promise<void> {
    const room = this.microphone.virtualRoom();
    const buffer = await room.context.decodeAudioData(await file.arrayBuffer());
    const source = new AudioBufferSourceNode(room.context, { buffer });
    source.connect(room);
    source.start();
  }
}
