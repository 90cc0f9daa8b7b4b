import type { AudioFrame } from '../audio/frames';
import type { Hearing, OpenStrings } from '../hearing/hearing';
import { PitchDetector } from '../hearing/PitchDetector';
import { midiOfHz } from '../theory/pitch';
import { partnerOf } from '../theory/tuning';
import { NEEDLE_CENTS, PLUCK, isQuestion, type Advice } from './advice';
import { ChimeFilter } from './ChimeFilter';
import { stringToFollow, tickedTwin } from './following';
import { Guide } from './Guide';
import { withMeasure, withStrum } from './marks';
import { Needle, type Readout } from './Needle';
import { mayTick, type Situation, type StringPitch } from './placing';
import { Pluck } from './Pluck';
import { PluckRun } from './PluckRun';
import { isOnTrail, read, type Reading } from './reading';
import { isAllTuned, needsTick, withTick, type TunerSession } from './session';
import { SettleTimer } from './SettleTimer';
import { StringInHand, type Answer } from './StringInHand';
import type { StrumCheck } from './strum';
import { StrumWatch } from './StrumWatch';

export interface TunerSetup extends OpenStrings {
  followPluck: boolean;
}

export interface Tick {
  string: number;
  /** It was the tenth. */
  finished: boolean;
}

/** All that the Tune screen shows. Each part keeps its identity until it changes. */
export interface TunerView {
  session: TunerSession;
  readout: Readout | null;
  advice: Advice;
  strum: StrumCheck | null;
  lastTick: Tick | null;
}

/** The tuner for the ten strings, which the screen, the replay and the tests all run. docs/tuner-rules.md has its rules. */
export class Tuner {
  private readonly detector = new PitchDetector();
  private readonly timer = new SettleTimer();
  private readonly needle = new Needle();
  private readonly guide = new Guide();
  private readonly strums = new StrumWatch();
  private chimeFilter: ChimeFilter | null = null;
  private inHand: StringInHand;
  private pluck = new Pluck(0, 0);
  private run: PluckRun | null = null;
  private lastTick: Tick | null = null;
  private askedMidi: number | null = null;

  constructor(
    private setup: TunerSetup,
    private session: TunerSession,
    private readonly now: () => Date = () => new Date(),
  ) {
    this.inHand = new StringInHand(setup.midi, session.selected);
  }

  get view(): TunerView {
    return {
      session: this.session,
      readout: this.needle.readout,
      advice: this.guide.shown,
      strum: this.strums.shown,
      lastTick: this.lastTick,
    };
  }

  /** Takes in changes made elsewhere, such as another tuning or a reset. */
  update(setup: TunerSetup, session: TunerSession): void {
    const before = this.setup;
    this.setup = setup;
    if (
      session !== this.session ||
      setup.midi !== before.midi ||
      setup.a4Hz !== before.a4Hz
    ) {
      this.takeUp(session);
      this.clear();
    }
    if (setup.followPluck !== before.followPluck) {
      this.inHand.chosen = false;
      this.clear();
      this.guide.show(setup.followPluck ? { kind: 'following' } : PLUCK);
    }
  }

  select(selected: number): void {
    this.change({ ...this.session, selected });
    this.inHand.chosen = true;
    this.clear();
  }

  answer(answer: Answer): void {
    const midi = this.askedMidi;
    if (midi === null || !isQuestion(this.guide.shown)) {
      return;
    }
    if (answer === 'thick') {
      this.select(partnerOf(this.session.selected));
    }
    this.inHand.chosen = true;
    this.inHand.answers.add(answer);
    this.inHand.trail.add(midi);
    this.inHand.lastCents = null;
    this.guide.show(read(midi, null, null, this.situation).advice);
  }

  /** Forgets what is on show, and the hold. */
  clear(): void {
    this.timer.restart();
    this.guide.show(PLUCK);
    this.needle.readout = this.strums.shown = null;
  }

  hear(frame: AudioFrame): Hearing {
    const hearing = this.detector.hear(
      this.chimeFilter?.apply(frame) ?? frame,
      this.setup,
    );
    this.respond(hearing);
    return hearing;
  }

  respond(hearing: Hearing): void {
    if (hearing.pluck !== this.pluck.number) {
      this.pluck = new Pluck(hearing.pluck, hearing.pluckAtMs);
    }
    const notes = this.strums.update(hearing, this.setup.midi);
    if (notes) {
      this.change(withStrum(this.session, notes, this.now().toISOString()));
    }
    if (hearing.strumming || notes) {
      this.guide.show(PLUCK);
      this.needle.readout = null;
    }
    const midi = this.strums.isRinging(hearing)
      ? null
      : this.midiOf(hearing.hz);
    this.pluck.read(midi, hearing.atMs);
    if (midi === null) {
      this.rest(hearing);
    } else {
      this.respondToNote(midi, hearing);
    }
  }

  private respondToNote(midi: number, hearing: Hearing): void {
    const { run, pluck } = this;
    const { selected, tuned } = this.session;
    if (!run?.includes(pluck, midi)) {
      this.follow(midi, hearing);
      this.judge(midi, hearing, false);
    } else if (run.string === selected && tuned[selected]) {
      this.judge(midi, hearing, true);
    } else if (pluck.movedSelection) {
      this.judge(midi, hearing, false);
    } else if (pluck === run.firstPluck) {
      this.rest(hearing);
    } else {
      this.timer.restart();
      this.needle.move(hearing, this.setup.a4Hz, run.midi, 0, 'otherString');
      this.guide.update(hearing, { kind: 'again' });
    }
  }

  private follow(midi: number, { atMs }: Hearing): void {
    const { pluck, setup } = this;
    if (!pluck.isNote || pluck.movedSelection !== undefined) {
      return;
    }
    const selected = stringToFollow(midi, setup.followPluck, this.situation);
    pluck.movedSelection = selected !== null;
    if (selected !== null) {
      this.takeUp({ ...this.session, selected });
      const twin = tickedTwin(this.situation);
      if (twin !== null) {
        this.run = new PluckRun(twin, setup.midi[twin], pluck, atMs);
      }
    }
  }

  /** `settled` is a string that has had its tick from this run of plucks and is still selected. */
  private judge(midi: number, hearing: Hearing, settled: boolean): void {
    const { pluck, inHand, session, situation } = this;
    const reading = read(
      midi,
      this.midiOf(hearing.otherHz),
      hearing.doubt,
      situation,
    );
    const { pitch } = reading;
    if (
      !pluck.isNote &&
      Math.abs(pitch.cents) > NEEDLE_CENTS &&
      !inHand.trail.endsNear(midi)
    ) {
      this.rest(hearing);
      return;
    }
    const due = needsTick(session, session.selected);
    const counts = mayTick(pitch, session) && !(due && pluck.movedSelection);
    const hold = this.timer.judge(counts ? pitch.cents : null, hearing);
    this.strums.shown = null;
    this.needle.move(
      hearing,
      this.setup.a4Hz,
      this.setup.midi[pitch.string],
      hold,
      counts ? null : 'otherString',
    );
    this.remember(reading, hearing);
    if (hold === 1 && (due || !settled)) {
      this.tick(pitch, hearing);
    } else {
      this.guide.update(
        hearing,
        this.adviceOn(reading, counts, settled && !due),
      );
    }
  }

  private remember(reading: Reading, { atMs }: Hearing): void {
    const { pitch, ownCents, advice } = reading;
    if (isOnTrail(reading, this.situation)) {
      this.inHand.trail.add(pitch.midi);
    }
    if (this.pluck.isNote && ownCents !== null) {
      this.inHand.lastCents = ownCents;
    }
    if (this.inHand.measure.holds(ownCents, atMs) && ownCents !== null) {
      this.session = withMeasure(this.session, ownCents);
    }
    if (isQuestion(advice) && this.pluck.isLasting) {
      this.askedMidi = pitch.midi;
    }
  }

  private adviceOn(
    { advice, pitch }: Reading,
    counts: boolean,
    done: boolean,
  ): Advice | null {
    if (isQuestion(advice)) {
      return this.pluck.isLasting ? advice : null;
    }
    if (advice.kind === 'hold' && (done || !counts)) {
      return done ? PLUCK : { kind: 'followed' };
    }
    return this.inHand.isStuck(this.pluck, pitch.cents) && advice.turn
      ? { ...advice, stuck: true }
      : advice;
  }

  private tick({ string, cents }: StringPitch, { atMs }: Hearing): void {
    const { session, setup } = this;
    const note = setup.midi[string];
    this.change(
      withTick(
        session,
        { string, midi: note, cents },
        this.now().toISOString(),
      ),
    );
    const finished = isAllTuned(this.session) && !isAllTuned(session);
    this.inHand = new StringInHand(setup.midi, this.session.selected);
    this.pluck.movedSelection = false;
    this.lastTick = { string: session.selected, finished };
    this.run = new PluckRun(session.selected, note, this.pluck, atMs);
    this.chimeFilter = new ChimeFilter();
    this.guide.show(finished ? { kind: 'finished' } : PLUCK);
  }

  private rest(hearing: Hearing): void {
    this.timer.restart();
    this.inHand.measure.holds(null, hearing.atMs);
    this.needle.rest(hearing.atMs);
    this.guide.update(hearing, null);
  }

  private change(session: TunerSession): void {
    if (session.selected === this.session.selected) {
      this.session = session;
    } else {
      this.takeUp(session);
    }
  }

  /** Starts afresh on this session's selected string. */
  private takeUp(session: TunerSession): void {
    this.session = session;
    this.inHand = new StringInHand(this.setup.midi, session.selected);
    this.timer.restart();
    this.guide.show(PLUCK);
  }

  private get situation(): Situation {
    return {
      tuning: this.setup.midi,
      session: this.session,
      inHand: this.inHand,
    };
  }

  private midiOf(hz: number | null): number | null {
    return hz === null ? null : midiOfHz(hz, this.setup.a4Hz);
  }
}
