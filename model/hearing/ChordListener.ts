import type { AudioFrame } from '../audio/frames';
import { compassOf, type Grips } from './chord/compass';
import { pickChord } from './chord/pickChord';
import { StrumSurvey } from './chord/StrumSurvey';
import { FrontEnd } from './front/FrontEnd';
import { StrokeEar } from './stroke/StrokeEar';

/** Tells which of a few chords was strummed. docs/listening.md has the method. */
export class ChordListener {
  private readonly front = new FrontEnd();
  private readonly strokes = new StrokeEar('alone');
  private readonly survey = new StrumSurvey();

  constructor(private readonly a4Hz: number) {}

  /** Each chord is the MIDI notes of a grip. Gives its index, once for each strum of it. */
  hear(frame: AudioFrame, chords: Grips): number | null {
    const { strokes, survey, a4Hz } = this;
    const compass = compassOf(chords, a4Hz);
    let heard: number | null = null;
    this.front.hear(frame, block => {
      const findings = survey.hear(block, strokes.hear(block), compass);
      // One look can catch a strum's first strings alone, so two must agree.
      const [earlier, latest] =
        findings?.map(notes => pickChord(notes, chords)) ?? [];
      const chord = earlier === latest ? (latest ?? null) : null;
      if (chord !== null || chords.length === 0) {
        survey.stop();
        heard = chord;
      }
    });
    return heard;
  }
}
