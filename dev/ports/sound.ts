import type { SoundContext, SoundPort } from '../../services/ports';

export function createBrowserSound(): SoundPort {
  let made: AudioContext | undefined;
  const context = (): AudioContext => (made ??= new AudioContext());
  return {
    context: (): SoundContext => context(),
    start: () => context().resume(),
    stop: async () => made?.suspend(),
  };
}
