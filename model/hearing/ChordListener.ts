import type { AudioFrame } from '../audio/frames';
import { centsBetween, hzOfMidi } from '../theory/pitch';
import { pickChord } from './chord/pickChord';
import { profileOf } from './chord/profile';
import { tonesOf, type Tone } from './chord/tones';
import { BLOCK, SLICES_PER_BLOCK, type Block } from './front/block';
import { FrontEnd } from './front/FrontEnd';
import { Spectrum } from './front/Spectrum';

/** In slices after the strum began. */
const LOOKS_AT = [20, 28, 36, 44];
const STEADY_CENTS = 25;

/** Tells which of a few chords was strummed. */
export class ChordListener {
  private readonly front = new FrontEnd();
  private readonly spectrum = new Spectrum(4 * BLOCK);
  private strum: {
    slicesAgo: number;
    looks: number;
    tones: Tone[];
    profile: number[];
  } | null = null;

  constructor(private readonly a4Hz: number) {}

  /** Each chord is the MIDI notes of a grip. Gives its index, once for each strum. */
  hear(
    frame: AudioFrame,
    chords: readonly (readonly number[])[],
  ): number | null {
    let heard: number | null = null;
    this.front.hear(frame, block => {
      heard = this.hearBlock(block, chords) ?? heard;
    });
    return heard;
  }

  private hearBlock(
    block: Block,
    chords: readonly (readonly number[])[],
  ): number | null {
    const { strum, spectrum, a4Hz } = this;
    if (!strum) {
      if (block.onset && block.onset.kind !== 'slight') {
        const { slicesAgo } = block.onset;
        spectrum.measureBefore(block, slicesAgo);
        this.strum = {
          slicesAgo,
          looks: 0,
          tones: [],
          profile: Array(12).fill(0),
        };
      }
      return null;
    }
    strum.slicesAgo += SLICES_PER_BLOCK;
    if (strum.slicesAgo < LOOKS_AT[strum.looks]) {
      return null;
    }
    spectrum.measure(block);
    const tones = tonesOf(
      spectrum,
      hzOfMidi(Math.min(...chords.flat()) - 3, a4Hz),
    );
    const steady = tones.filter(({ hz }) =>
      strum.tones.some(
        earlier => Math.abs(centsBetween(hz, earlier.hz)) < STEADY_CENTS,
      ),
    );
    strum.tones = tones;
    strum.profile = profileOf(steady, a4Hz).map(
      (share, pitch) => share + strum.profile[pitch],
    );
    const chord = pickChord(strum.profile, chords);
    if (chord !== null || ++strum.looks === LOOKS_AT.length) {
      this.strum = null;
    }
    return chord;
  }
}
