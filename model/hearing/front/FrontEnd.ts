import { FRAME_SIZE, type AudioFrame } from '../../audio/frames';
import {
  BLOCK,
  HISTORY,
  SLICE,
  SLICES_PER_BLOCK,
  type Block,
  type Onset,
} from './block';
import { History } from './History';
import { NO_ONSET, OnsetDetector } from './OnsetDetector';

const SURE_MEMORY_SLICES = 16;
const SLIGHT_MEMORY_SLICES = 3;
const ONSET_LEAP = 1.5;

/** Turns the microphone's frames, at any rate, into blocks with their onsets. */
export class FrontEnd {
  private readonly history = new History();
  private readonly sliceEnergy = new Float64Array(SLICES_PER_BLOCK);
  private readonly sure = new OnsetDetector(SURE_MEMORY_SLICES, ONSET_LEAP);
  private readonly slight = new OnsetDetector(SLIGHT_MEMORY_SLICES, ONSET_LEAP);
  private nextPosition: number | null = null;
  private afterGap = true;

  /** At 44.1 and 48 kHz a frame is exactly one block. */
  hear(frame: AudioFrame, onBlock: (block: Block) => void): void {
    const { history } = this;
    if (frame.position !== this.nextPosition) {
      history.clear();
      this.sure.clear();
      this.afterGap = true;
    }
    this.nextPosition = frame.position + FRAME_SIZE;
    history.push(frame, rate => {
      const { afterGap } = this;
      const energy = this.measureSlices();
      const onset = this.findOnset();
      this.afterGap = false;
      onBlock({ samples: history.samples, rate, energy, onset, afterGap });
    });
  }

  private measureSlices(): number {
    const { samples } = this.history;
    let at = HISTORY - BLOCK;
    let previous = samples[at - 1];
    let total = 0;
    for (let slice = 0; slice < SLICES_PER_BLOCK; slice++) {
      let energy = 0;
      for (const end = at + SLICE; at < end; at++) {
        const step = samples[at] - previous;
        energy += step * step;
        previous += step;
      }
      this.sliceEnergy[slice] = energy / SLICE;
      total += energy;
    }
    return total / BLOCK;
  }

  private findOnset(): Onset | null {
    const sure = this.sure.find(this.sliceEnergy);
    const slight = this.slight.find(this.sliceEnergy);
    if (sure !== NO_ONSET) {
      return {
        kind: this.afterGap ? 'opening' : 'sure',
        slicesAgo: SLICES_PER_BLOCK - sure,
        energyBefore: this.sure.energyBefore,
      };
    }
    return slight === NO_ONSET
      ? null
      : {
          kind: 'slight',
          slicesAgo: SLICES_PER_BLOCK - slight,
          energyBefore: this.slight.energyBefore,
        };
  }
}
