import type { Step } from '../../model/playback/performance';
import { RING_SECONDS } from '../../model/synthesis/PluckedString';
import { joinUnisons, type Pluck } from '../../model/synthesis/strokes';
import { STRING_COUNT } from '../../model/theory/tuning';
import type { Services } from '../Services';
import { Mixdown } from './Mixdown';
import { NoteBank } from './NoteBank';
import { Sources } from './Sources';
import { Speaker } from './Speaker';

/** What the strings and the melody may reach together. */
export const STRINGS_LEVEL = 0.8;
/** The melody has a voice of its own, and the strum gives up this share to it. */
const MELODY = { string: STRING_COUNT, share: 0.45 };
/** The strum stays down through the tune's rests. */
const ACCOMPANY_SECONDS = 4;

interface Voice {
  pluck: Pluck;
  level: number;
  start: number;
  end: number;
  fade(end: number): void;
}

/** One voice for each string and one for the melody. Make it once the speaker is running. */
export class Voices {
  readonly sources: Sources;
  readonly mixdown: Mixdown;
  private readonly bank: NoteBank;
  /** Newest first, so that the oldest give way when room runs out. */
  private voices: Voice[] = [];
  private accompanyUntil = -Infinity;

  constructor(services: Services) {
    this.sources = new Sources(services.get(Speaker));
    this.mixdown = new Mixdown(this.sources);
    this.bank = services.get(NoteBank);
  }

  /** When the last note will have died away. */
  get end(): number {
    return Math.max(0, ...this.voices.map(({ end }) => end));
  }

  /** Each note gets a source, so it can sound at once and rings on through a stall. */
  pluck(plucks: readonly Pluck[], time: number): void {
    plucks.forEach(pluck => this.sound(pluck, time, false));
  }

  /** The notes sound when the mixdown is flushed. */
  mix({ plucks = [], melody }: Step, time: number): void {
    if (melody) {
      this.accompanyUntil = time + ACCOMPANY_SECONDS;
    }
    const share = time < this.accompanyUntil ? 1 - MELODY.share : 1;
    for (const pluck of joinUnisons(plucks)) {
      this.sound({ ...pluck, strength: share * pluck.strength }, time, true);
    }
    if (melody) {
      const { midi, seconds = RING_SECONDS } = melody;
      const strength = MELODY.share * STRING_COUNT;
      const { string } = MELODY;
      const pluck = { string, midi, strength, delay: 0, muted: false };
      this.fade(this.sound(pluck, time, true), time + seconds);
    }
  }

  damp(time: number): void {
    this.voices.forEach(voice => this.fade(voice, time));
  }

  private sound(pluck: Pluck, strokeTime: number, mixed: boolean): Voice {
    const { bank, sources } = this;
    const { midi, muted, slurred = false } = pluck;
    const start = this.inPhase(midi, strokeTime + pluck.delay);
    const level = (pluck.strength * STRINGS_LEVEL) / STRING_COUNT;
    this.makeRoom(pluck.string, level, start);
    const string = bank.stringFor(midi, muted);
    const { currentTime, sampleRate } = sources.context;
    const voice = {
      pluck,
      level,
      start,
      end: start + string.samples.length / sampleRate,
      fade: mixed
        ? this.mixdown.add(string, level, start, slurred)
        : sources.play(bank.take(midi, muted), level, start),
    };
    this.voices = [
      voice,
      ...this.voices.filter(({ end }) => end > currentTime),
    ];
    return voice;
  }

  /** Ends the string's last note, and any that no longer fit. The melody is the last to give way. */
  private makeRoom(string: number, level: number, time: number): void {
    const ringing = this.voices.filter(({ end }) => end > time);
    const isMelody = ({ pluck }: Voice): boolean =>
      pluck.string === MELODY.string;
    let room = STRINGS_LEVEL - level + 1e-9;
    for (const voice of [
      ...ringing.filter(isMelody),
      ...ringing.filter(each => !isMelody(each)),
    ]) {
      if (voice.pluck.string === string || voice.level > room) {
        this.fade(voice, time);
      } else {
        room -= voice.level;
      }
    }
  }

  /** Two identical voices half a period apart would cancel, which real strings never quite do. */
  private inPhase(midi: number, time: number): number {
    const twin = this.voices.find(
      ({ pluck, end }) => pluck.midi === midi && end > time,
    );
    const hz = this.bank.hzOf(midi);
    return twin ? twin.start + Math.round((time - twin.start) * hz) / hz : time;
  }

  private fade(voice: Voice, end: number): void {
    if (end < voice.end) {
      voice.end = end;
      voice.fade(end);
    }
  }
}
