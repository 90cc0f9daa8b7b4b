import type { Unsubscribe } from './ports';

/** A value that changes too often, or lives too briefly, for the store. */
export class Live<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach(listener => listener(value));
    }
  }
}
