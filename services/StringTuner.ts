import { shallowEqual } from 'react-redux';
import type { AudioFrame } from '../model/audio/frames';
import { PLUCK, type Advice } from '../model/tuner/advice';
import type { Readout } from '../model/tuner/Needle';
import type { TunerSession } from '../model/tuner/session';
import type { Answer } from '../model/tuner/StringInHand';
import type { StrumCheck } from '../model/tuner/strum';
import { Tuner, type Tick, type TunerSetup } from '../model/tuner/Tuner';
import { sessionChanged } from '../slices/tunerSession';
import { selectSession, selectTuning } from '../slices/tuning';
import { Live } from './Live';
import type { Services } from './Services';
import { Chime } from './sound/Chime';
import { SustainedTone } from './sound/SustainedTone';

/** The reference tone reaches the microphone late, and echoes. */
const ECHO_SECONDS = 0.4;

/** Joins the tuner to the store, the speaker and the Tune screen. */
export class StringTuner {
  readonly readout = new Live<Readout | null>(null);
  readonly advice = new Live<Advice>(PLUCK);
  /** Null while the needle has the dial. */
  readonly strum = new Live<StrumCheck | null>(null);
  readonly lastTick = new Live<Tick | null>(null);

  private readonly tuner: Tuner;
  private stored: TunerSession;
  private deafSeconds = 0;

  constructor(private readonly services: Services) {
    const { store } = services;
    this.stored = selectSession(store.getState());
    this.tuner = new Tuner(this.setup(), this.stored);
    store.subscribe(() => {
      const stored = selectSession(store.getState());
      this.tuner.update(
        this.setup(),
        stored === this.stored ? this.tuner.view.session : stored,
      );
      this.stored = stored;
      this.publish();
    });
  }

  readonly hear = (frame: AudioFrame): void => {
    // Skipped frames are a gap to the detector, so our own tone never counts.
    if (this.services.get(SustainedTone).hz.get() !== null) {
      this.deafSeconds = ECHO_SECONDS;
      this.clear();
    } else if (this.deafSeconds > 0) {
      this.deafSeconds -= frame.samples.length / frame.sampleRate;
    } else {
      this.tuner.hear(frame);
      this.publish();
    }
  };

  /** The player's own choice of string, which stays selected until it ticks. */
  select(string: number): void {
    this.tuner.select(string);
    this.publish();
  }

  answer(answer: Answer): void {
    this.tuner.answer(answer);
    this.publish();
  }

  /** Forgets the needle, the hold, the advice and the last strum. */
  readonly clear = (): void => {
    this.tuner.clear();
    this.publish();
  };

  private publish(): void {
    const { store, ports } = this.services;
    const { session, readout, advice, strum, lastTick } = this.tuner.view;
    // A new figure for a peg waits for its note to end, so that a ringing string redraws only the dial.
    const ringing = readout?.state === 'live' || readout?.state === 'holding';
    const { cents } = ringing ? this.stored : session;
    if (!shallowEqual({ ...session, cents }, this.stored)) {
      this.stored = session;
      store.dispatch(sessionChanged(session));
    }
    this.readout.set(readout);
    this.advice.set(advice);
    this.strum.set(strum);
    if (lastTick !== this.lastTick.get()) {
      this.lastTick.set(lastTick);
      ports.system.hapticTap();
      if (store.getState().settings.tickSound) {
        this.services.get(Chime).play();
      }
    }
  }

  private setup(): TunerSetup {
    const state = this.services.store.getState();
    const { a4Hz, followPluck } = state.settings;
    return { midi: selectTuning(state).midi, a4Hz, followPluck };
  }
}
