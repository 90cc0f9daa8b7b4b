import { CLICK_SECONDS, renderClick } from '../../model/synthesis/click';
import type { Pluck } from '../../model/synthesis/strokes';
import { STRING_COUNT } from '../../model/theory/tuning';
import type {
  SoundBuffer,
  SoundContext,
  SoundParam,
  SoundSource,
} from '../ports';
import type { Services } from '../Services';
import { NoteBank } from './NoteBank';

/** A voice fades for this long, ending as the one that replaces it begins. */
export const RELEASE_SECONDS = 0.008;
/** The strings together, and a click beside them, stay under full scale. */
const STRINGS_LEVEL = 0.8;
const CLICK_LEVEL = { alone: 0.9, withStrings: 0.2 };

interface Voice {
  pluck?: Pluck;
  source: SoundSource;
  gain: SoundParam;
  level: number;
  start: number;
  end: number;
}

/** Ten string voices and the click. Use only while the speaker is running. */
export class Voices {
  private voices: Voice[] = [];
  private readonly clicks = new Map<boolean, SoundBuffer>();
  private readonly context: SoundContext;

  constructor(private readonly services: Services) {
    this.context = services.ports.sound.context();
  }

  pluck(pluck: Pluck, strokeTime: number): void {
    const time = this.inPhase(pluck.midi, strokeTime + pluck.delay);
    const level = (pluck.strength * STRINGS_LEVEL) / STRING_COUNT;
    let room = STRINGS_LEVEL - level + 1e-9;
    for (const voice of this.voices) {
      if (voice.pluck && voice.end > time) {
        if (voice.pluck.string === pluck.string || voice.level > room) {
          this.fade(voice, time);
        } else {
          room -= voice.level;
        }
      }
    }
    this.sound(
      this.services.get(NoteBank).take(pluck.midi, pluck.muted),
      level,
      time,
      pluck,
    );
  }

  click(
    accent: boolean,
    company: keyof typeof CLICK_LEVEL,
    time: number,
  ): void {
    const { sampleRate } = this.context;
    let buffer = this.clicks.get(accent);
    if (!buffer) {
      buffer = this.context.createBuffer(
        1,
        Math.round(CLICK_SECONDS * sampleRate),
        sampleRate,
      );
      renderClick(buffer.getChannelData(0), sampleRate, accent);
      this.clicks.set(accent, buffer);
    }
    this.sound(buffer, CLICK_LEVEL[company], time);
  }

  damp(time: number): void {
    this.voices
      .filter(voice => voice.end > time)
      .forEach(voice => this.fade(voice, time));
  }

  /** Fades what is sounding and cancels what is still to come. */
  silence(): void {
    this.damp(this.context.currentTime + 2 * RELEASE_SECONDS);
  }

  /** Two identical voices half a period apart would cancel, which real strings never quite do. */
  private inPhase(midi: number, time: number): number {
    const twin = this.voices.find(
      ({ pluck, start }) =>
        pluck?.midi === midi && Math.abs(time - start) < 0.04,
    );
    const hz = this.services.get(NoteBank).hzOf(midi);
    return twin ? twin.start + Math.round((time - twin.start) * hz) / hz : time;
  }

  private sound(
    buffer: SoundBuffer,
    level: number,
    start: number,
    pluck?: Pluck,
  ): void {
    const { context } = this;
    const now = context.currentTime;
    const source = context.createBufferSource();
    const amplifier = context.createGain();
    source.buffer = buffer;
    amplifier.gain.setValueAtTime(level, now);
    source.connect(amplifier);
    amplifier.connect(context.destination);
    source.start(start);
    const voice = {
      pluck,
      source,
      gain: amplifier.gain,
      level,
      start,
      end: start + buffer.duration,
    };
    // Newest first, so that the oldest give way when room runs out.
    this.voices = [voice, ...this.voices.filter(({ end }) => end > now)];
  }

  private fade(voice: Voice, end: number): void {
    const from = Math.max(0, end - RELEASE_SECONDS);
    voice.gain.setValueAtTime(voice.level, from);
    voice.gain.linearRampToValueAtTime(0, end);
    voice.source.stop(end);
    voice.end = end;
  }
}
