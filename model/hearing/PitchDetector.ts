import { FRAME_SIZE, type AudioFrame } from '../audio/frames';
import { BeatMeter } from './BeatMeter';
import { HandoverWatch } from './HandoverWatch';
import { NoteTracker } from './NoteTracker';
import { PluckSearch } from './PluckSearch';
import { RoomMonitor, type Room } from './RoomMonitor';
import { DECIMATION, SignalHistory } from './SignalHistory';

export interface Hearing {
  /** Sound heard up to the end of this frame, counted in samples. Gaps add nothing. */
  atMs: number;
  hz: number | null;
  /** Which pluck this is, from 1. */
  pluck: number;
  /** Two strings of slightly different pitch are sounding. */
  beating: boolean;
  /** The pitch has moved as if a fainter string had taken over from the plucked one. */
  strayed: boolean;
  room: Room;
}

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

  hear({ samples, sampleRate, position }: AudioFrame): Hearing {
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
    search.update(rate);
    this.beats.update(rate);
    this.handover.update(search.plucks);
    this.monitor.update(history.frameEnergy, note.active);
    return {
      atMs: this.atMs,
      hz: note.heard ? note.hz : null,
      pluck: search.plucks,
      beating: this.beats.beating,
      strayed: this.handover.strayed,
      room: this.monitor.room,
    };
  }
}
