import type { Block } from '../front/block';
import { BurstFinder } from './BurstFinder';
import type { Company } from './Flux';
import { StrokePicker } from './StrokePicker';

/** Hears strokes over ringing strings. */
export class StrokeEar {
  private bursts: BurstFinder;
  private picker = new StrokePicker();

  constructor(private readonly company: Company) {
    this.bursts = new BurstFinder(company);
  }

  /** How many slices ago a stroke fell. Each is given once, 0.2 to 0.4 s later. */
  hear(block: Block): number | null {
    if (block.afterGap) {
      this.bursts = new BurstFinder(this.company);
      this.picker = new StrokePicker();
    }
    const { bursts, picker } = this;
    const at = picker.hear(bursts.hear(block), bursts.searchedTo);
    return at === null ? null : bursts.slices - at;
  }
}
