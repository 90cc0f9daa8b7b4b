import { Live } from './Live';
import type { Services } from './Services';

/** Whether a call, or leaving the app, has taken the player away. */
export class Pause {
  readonly paused = new Live(false);

  constructor({ ports }: Services) {
    let inBackground = false;
    ports.system.subscribe(event => {
      if (event === 'foreground' || event === 'background') {
        inBackground = event === 'background';
      }
      this.paused.set(inBackground || event === 'interrupted');
    });
  }

  /** Android may never say that a call has ended. */
  readonly resume = (): void => this.paused.set(false);
}
