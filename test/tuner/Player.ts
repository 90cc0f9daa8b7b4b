import { shallowEqual } from 'react-redux';
import { guidanceLine } from '../../formatters/guidance';
import { noteNames } from '../../formatters/notes';
import { createTranslator } from '../../locales';
import type { Hearing } from '../../model/hearing/hearing';
import { hzOfMidi } from '../../model/theory/pitch';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';
import { freshSession, markedStrings } from '../../model/tuner/session';
import { Tuner } from '../../model/tuner/Tuner';

export const [E4, G4, A4, C5, E5] = [64, 67, 69, 72, 76];
export const ALL = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const FRAME_MS = 2048 / 44.1;
const START_MS = Date.parse('2026-03-01T12:00:00Z');
const TRANSLATORS = {
  en: createTranslator('en').t,
  es: createTranslator('es').t,
};

/** Makes what a faultless ear would hear, so that the rules are tested apart from the hearing. */
export class Ear {
  atMs = 0;
  private plucks = 0;
  private pluckAtMs = 0;

  constructor(private readonly listener: (hearing: Hearing) => void) {}

  /** `cents` may be a function of the seconds since the pluck. `other` is a second string's MIDI note, with its fraction. */
  pluck(
    midi,
    cents: any = 0,
    { seconds = 0.9, gap = 0.8, ...sound }: any = {},
  ) {
    return this.strike().ring(midi, cents, seconds, sound).wait(gap);
  }

  /** One true pluck that rings for long enough to tick. */
  settle(midi, cents = 0) {
    return this.pluck(midi, cents, { seconds: 1.3 });
  }

  ring(midi, cents, seconds, { other = null, doubt = null } = {}) {
    return this.frames(seconds, at => ({
      hz: hzOfMidi(
        midi + (typeof cents === 'function' ? cents(at) : cents) / 100,
      ),
      otherHz: other && hzOfMidi(other),
      doubt: other ? 'twoStrings' : doubt,
    }));
  }

  wait(seconds) {
    return this.frames(seconds, () => ({}));
  }

  strike() {
    this.plucks++;
    this.pluckAtMs = this.atMs;
    return this;
  }

  frames(seconds, heard) {
    for (let ms = 0; ms < 1000 * seconds; ms += FRAME_MS) {
      this.atMs += FRAME_MS;
      this.listener({
        atMs: this.atMs,
        hz: null,
        otherHz: null,
        doubt: null,
        pluck: this.plucks,
        pluckAtMs: this.pluckAtMs,
        strumming: false,
        strum: null,
        room: 'fine',
        ...heard(ms / 1000),
      });
    }
    return this;
  }
}

/** A player at the Tune screen. Strings are numbered as on screen, from 1. */
export class Player extends Ear {
  readonly tuner: Tuner;
  readonly setup;
  /** Every line and arrow shown so far. */
  readonly lines = new Set<string>();
  readonly turns = new Set<string>();
  private seen = null;

  constructor(
    selected,
    { ticked = [], followPluck = false, midi = TEMPLE_NATURAL } = {},
  ) {
    super(hearing => {
      this.tuner.respond(hearing);
      this.look();
    });
    const tuned = ALL.map(string => ticked.includes(string));
    const tunedAt = tuned.map(tick => (tick ? this.now().toISOString() : null));
    this.setup = { midi, a4Hz: 440, followPluck };
    this.tuner = new Tuner(
      this.setup,
      { ...freshSession('test'), selected: selected - 1, tuned, tunedAt },
      () => this.now(),
    );
  }

  /** `found` gives the cents of the notes that are not true; an empty list is a note not heard. */
  strum(found = {}) {
    const strum = [...new Set<number>(this.setup.midi)].map(midi => ({
      midi,
      cents: found[midi] ?? [0.5],
    }));
    return this.strike()
      .frames(1.2, () => ({ strumming: true }))
      .frames(0.01, () => ({ strumming: true, strum }))
      .wait(1);
  }

  /** Real sound, through the hearing. */
  hear(scene, afterFrame = (_: Hearing) => {}) {
    for (const frame of scene.frames()) {
      afterFrame(this.tuner.hear(frame));
      this.look();
    }
    return this;
  }

  tap(string) {
    this.tuner.select(string - 1);
    return this;
  }

  answer(answer) {
    this.tuner.answer(answer);
    return this.forget();
  }

  forget() {
    this.seen = null;
    this.lines.clear();
    this.turns.clear();
    return this;
  }

  now() {
    return new Date(START_MS + this.atMs);
  }

  says(language = 'en') {
    const t = TRANSLATORS[language];
    const { view } = this.tuner;
    const tuning: any = { midi: this.setup.midi, instrument: 'charango' };
    const setting = {
      t,
      names: noteNames(t, 'letter'),
      tuning,
      session: view.session,
    };
    return guidanceLine(view, setting, this.now()).wording.join(' / ');
  }

  get said() {
    return [...this.lines].join('\n');
  }

  get turn() {
    return this.tuner.view.advice.turn;
  }

  get session() {
    return this.tuner.view.session;
  }

  get readout() {
    return this.tuner.view.readout;
  }

  get selected() {
    return this.session.selected + 1;
  }

  get ticked() {
    return ALL.filter(string => this.session.tuned[string - 1]);
  }

  get marked() {
    return markedStrings(this.session).map(string => string + 1);
  }

  private look() {
    const { advice, strum, session } = this.tuner.view;
    if (!shallowEqual(this.seen, { advice, strum, session })) {
      this.seen = { advice, strum, session };
      this.lines.add(this.says());
    }
    if (this.turn) {
      this.turns.add(this.turn);
    }
  }
}
