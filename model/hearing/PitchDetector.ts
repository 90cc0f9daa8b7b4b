import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { BeatMeter } from './BeatMeter';
import { HandoverWatch } from './HandoverWatch';
import type { Hearing, OpenStrings } from './hearing';
import { NoteTracker } from './NoteTracker';
import { PluckSearch } from './PluckSearch';
import { RoomMonitor } from './RoomMonitor';
import { DECIMATION, SignalHistory } from './SignalHistory';

/** Hears one plucked note at a time. It is never told the target. docs/tuner.md has the method. */
export class PitchDetector {
  private readonly history = new SignalHistory();
  readonly note = new NoteTracker(this.history.samples);
  private readonly search = new PluckSearch(this.history, this.note);
  private readonly beats = new BeatMeter(this.note);
  private readonly handover = new HandoverWatch(this.note);
  private readonly monitor = new RoomMonitor();
  private nextPosition = 0;
  private atMs = 0;
  private pluckAtMs = 0;

  hear(
    { samples, sampleRate, position }: AudioFrame,
    _open?: OpenStrings,
  ): Hearing {
    const { history, note, search } = this;
    if (position !== this.nextPosition) {
      history.clear();
      note.stop();
      search.interrupt();
    }
    this.nextPosition = position + FRAME_SIZE;
    this.atMs += (1000 * FRAME_SIZE) / sampleRate;

    const rate = sampleRate / DECIMATION;
    history.push(samples);
    if (note.active) {
      note.follow();
    }
    const { plucks } = search;
    search.update(rate);
    if (search.plucks > plucks) {
      this.pluckAtMs = this.atMs - (1000 * FRAME_SIZE) / sampleRate;
    }
    this.beats.update(rate);
    this.handover.update(search.plucks);
    this.monitor.update(history.frameEnergy, note.active);
    const strayed = this.handover.strayed ? 'strayed' : null;
    return {
      atMs: this.atMs,
      hz: note.heard ? note.hz : null,
      pluck: search.plucks,
      pluckAtMs: this.pluckAtMs,
      otherHz: null,
      doubt: this.beats.beating ? 'twoStrings' : strayed,
      strumming: false,
      strum: null,
      room: this.monitor.room,
    };
  }
}
