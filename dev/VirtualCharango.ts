import { hzOfMidi } from '../model/theory/pitch';
import { TEMPLE_NATURAL } from '../model/theory/tuning';
import type { BrowserMicrophone } from './ports/BrowserMicrophone';

const PARTIALS = [0, 1, 0.55, 0.3, 0.2, 0.1];
/** A time constant for 25 dB a second, like nylon. */
const DECAY_SECONDS = 0.35;
const RING_SECONDS = 3;

/** The fake frame source: an out-of-tune charango, or a sound file, in the virtual microphone's room. */
export class VirtualCharango {
  readonly cents = [-18, 12, -35, 7, -60, 22, -9, 40, -26, 15];
  private readonly ringing = new Map<number, OscillatorNode>();

  constructor(private readonly microphone: BrowserMicrophone) {}

  pluck(string: number): void {
    const room = this.microphone.virtualRoom();
    const { context } = room;
    const oscillator = new OscillatorNode(context, {
      frequency: hzOfMidi(TEMPLE_NATURAL[string]),
      detune: this.cents[string],
      periodicWave: new PeriodicWave(context, { imag: PARTIALS }),
    });
    const envelope = new GainNode(context, { gain: 0.3 });
    envelope.gain.setTargetAtTime(0, context.currentTime, DECAY_SECONDS);
    oscillator.connect(envelope).connect(room);
    oscillator.start();
    oscillator.stop(context.currentTime + RING_SECONDS);
    this.ringing.get(string)?.stop();
    this.ringing.set(string, oscillator);
  }

  turn(string: number, cents: number): void {
    this.cents[string] = cents;
    const oscillator = this.ringing.get(string);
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
