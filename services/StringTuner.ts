import type { AudioFrame } from '../model/audio/frames';
import type { Hearing } from '../model/hearing/hearing';
import { PitchDetector } from '../model/hearing/PitchDetector';
import { midiOfHz } from '../model/theory/pitch';
import {
  nearestString,
  type Advice,
  type Question,
} from '../model/tuner/advice';
import { Guide, PLUCK } from '../model/tuner/Guide';
import { Needle, type Readout } from '../model/tuner/Needle';
import { isAllTuned, withTick } from '../model/tuner/session';
import { StringJudge, isSameAim, type Aim } from '../model/tuner/StringJudge';
import type { StrumCheck } from '../model/tuner/strum';
import { sessionChanged } from '../slices/tunerSession';
import { selectSession, selectString, selectTuning } from '../slices/tuning';
import { Live } from './Live';
import type { Services } from './Services';
import { SustainedTone } from './sound/SustainedTone';

/** The reference tone reaches the microphone late, and echoes: about 0.4 s. */
const ECHO_FRAMES = 9;
/** A pluck is followed once its name has had time to be corrected, if it is within a semitone of a string. */
const FRAMES_BEFORE_FOLLOWING = 3;
const FOLLOW_SEMITONES = 1;

/** The Tune screen's tuner: frames in; needle, advice and ticks out. Only ticks and selections reach the store. */
export class StringTuner {
  readonly readout = new Live<Readout | null>(null);
  readonly advice = new Live<Advice>(PLUCK);
  /** Null while the needle has the dial. */
  readonly strum = new Live<StrumCheck | null>(null);
  readonly lastTick = new Live<{ string: number; finished: boolean } | null>(
    null,
  );

  private readonly detector = new PitchDetector();
  private readonly judge = new StringJudge();
  private guide = new Guide();
  private needle = new Needle();
  private aim: Aim;
  private deafFrames = 0;
  private following = { pluck: 0, frames: 0 };

  constructor(private readonly services: Services) {
    this.aim = this.storedAim();
    services.store.subscribe(() => {
      const aim = this.storedAim();
      if (!isSameAim(aim, this.aim)) {
        this.aim = aim;
        this.clear();
      }
    });
  }

  readonly hear = (frame: AudioFrame): void => {
    // Skipped frames are a gap to the detector, so our own tone never counts.
    if (this.services.get(SustainedTone).hz.get() !== null) {
      this.deafFrames = ECHO_FRAMES;
      this.clear();
    } else if (this.deafFrames > 0) {
      this.deafFrames--;
    } else {
      const hearing = this.detector.hear(frame);
      this.followPluck(hearing);
      this.respond(hearing);
    }
  };

  answer(question: Question): void {
    this.advice.set(this.guide.answer(question));
  }

  /** Forgets the needle, the hold and the advice. */
  readonly clear = (): void => {
    this.judge.restart();
    this.guide = new Guide();
    this.needle = new Needle();
    this.advice.set(PLUCK);
    this.readout.set(null);
  };

  private respond(hearing: Hearing): void {
    const { aim, services } = this;
    const session = selectSession(services.store.getState());
    const verdict = this.judge.judge(hearing, aim);
    const { pitch, hold, ticked } = verdict;
    this.advice.set(this.guide.update(hearing, verdict, aim, session.tuned));
    if (pitch === null) {
      this.readout.set(this.needle.rest(hearing.atMs));
      return;
    }
    const targetMidi = aim.midi[pitch.string];
    if (ticked) {
      const next = withTick(session, targetMidi, new Date().toISOString());
      services.store.dispatch(sessionChanged(next));
      services.ports.system.hapticTap();
      this.clear();
      this.lastTick.set({
        string: aim.selected,
        finished: isAllTuned(next) && !isAllTuned(session),
      });
    }
    this.readout.set(
      this.needle.move(
        {
          targetMidi,
          cents: pitch.cents,
          hold,
          otherCents: null,
          withheld: hearing.doubt,
          pluck: hearing.pluck,
        },
        aim.a4Hz,
        hearing.atMs,
      ),
    );
  }

  private followPluck(hearing: Hearing): void {
    const { store } = this.services;
    if (
      !store.getState().settings.followPluck ||
      hearing.hz === null ||
      this.judge.isSpent(hearing)
    ) {
      return;
    }
    if (hearing.pluck !== this.following.pluck) {
      this.following = { pluck: hearing.pluck, frames: 0 };
    }
    if (++this.following.frames === FRAMES_BEFORE_FOLLOWING) {
      const { midi, selected, a4Hz } = this.aim;
      const { tuned } = selectSession(store.getState());
      const string = nearestString(
        midiOfHz(hearing.hz, a4Hz),
        midi,
        tuned,
        FOLLOW_SEMITONES,
      );
      if (string !== null && midi[string] !== midi[selected]) {
        store.dispatch(selectString(string));
      }
    }
  }

  private storedAim(): Aim {
    const state = this.services.store.getState();
    return {
      midi: selectTuning(state).midi,
      selected: selectSession(state).selected,
      a4Hz: state.settings.a4Hz,
    };
  }
}
