import type {
  SystemEvent,
  SystemPort,
  Unsubscribe,
} from '../../services/ports';

export class BrowserSystem implements SystemPort {
  private readonly listeners = new Set<(event: SystemEvent) => void>();
  private wakeLock?: Promise<WakeLockSentinel | undefined>;

  constructor() {
    const announce = (): void =>
      this.emit(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', announce);
    // A phone's player changes access in Settings and comes back; a page never leaves.
    navigator.permissions
      .query({ name: 'microphone' })
      .then(access => access.addEventListener('change', announce));
  }

  emit(event: SystemEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  readonly subscribe = (
    listener: (event: SystemEvent) => void,
  ): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  languages(): readonly string[] {
    return navigator.languages;
  }

  keepAwake(on: boolean): void {
    this.wakeLock?.then(lock => lock?.release());
    this.wakeLock = on
      ? navigator.wakeLock.request().catch(() => undefined)
      : undefined;
  }

  hapticTap(): void {
    if (navigator.userActivation.hasBeenActive) {
      navigator.vibrate?.(30);
    }
  }

  async shareText(title: string, text: string): Promise<void> {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text], { type: 'text/plain' })),
      download: `${title}.txt`,
    }).click();
  }

  openSettings(): void {
    (document.getElementById('site-settings') as HTMLDialogElement).showModal();
  }
}
