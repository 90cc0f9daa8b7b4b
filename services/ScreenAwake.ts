import type { Services } from './Services';

/** The system has one flag, so its holders are counted here. */
export class ScreenAwake {
  private readonly holders = new Set<object>();

  constructor(private readonly services: Services) {}

  set(holder: object, awake: boolean): void {
    const wasAwake = this.holders.size > 0;
    if (awake) {
      this.holders.add(holder);
    } else {
      this.holders.delete(holder);
    }
    if (this.holders.size > 0 !== wasAwake) {
      this.services.ports.system.keepAwake(!wasAwake);
    }
  }
}
