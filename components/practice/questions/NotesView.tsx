import type { ReactElement } from 'react';
import { useFrames } from '../../../hooks/useDrillMicrophone';
import { useNames } from '../../../hooks/useNames';
import { usePlayback } from '../../../hooks/usePlayback';
import { rightPositions, spellAnswer } from '../../../model/drills/notePlaces';
import type { NotesAttempt } from '../../../model/drills/notesAttempt';
import { fixedPerformance } from '../../../model/playback/performance';
import { pluckCourses } from '../../../model/synthesis/strokes';
import type { Position } from '../../../model/theory/neck';
import type { Mark } from '../../../widgets/Fretboard';
import { wrongMark } from '../../../widgets/marks';
import { Neck } from '../../../widgets/Neck';
import { NotesPrompt } from './NotesPrompt';
import type { QuestionProps } from './props';

export function NotesView({
  attempt,
  tuning,
  ear,
  onMove,
}: QuestionProps<NotesAttempt>): ReactElement {
  const names = useNames();
  const { play } = usePlayback();
  const { notes, found, wrongPlace, marks } = attempt;

  function tap(position: Position): void {
    // The microphone must not hear the app's own notes.
    if (!ear) {
      play(
        fixedPerformance([
          { seconds: 1, plucks: pluckCourses(tuning.midi, [position]) },
        ]),
      );
    }
    onMove({ type: 'tap', position });
  }

  useFrames(ear, (frame, listeners) => {
    const note = listeners.notes.hear(frame);
    if (note !== null) {
      onMove({ type: 'pluck', note });
    }
  });

  const named = (note: number, position: Position): Mark => ({
    ...position,
    label: names.note(spellAnswer(attempt, note)),
  });
  // A single note shows all of its places, and a run of them one each.
  const placesOf = (note: number): Mark[] =>
    rightPositions(attempt, note, tuning.midi)
      .slice(0, notes.length > 1 ? 1 : undefined)
      .map(position => named(note, position));
  return (
    <>
      <NotesPrompt question={attempt} listening={ear !== null} />
      <Neck
        tuning={tuning}
        firstFret={attempt.firstFret}
        fretCount={attempt.fretCount}
        marks={[
          ...(attempt.prompt === 'phrase' ? placesOf(attempt.firstNote) : []),
          ...(marks ? notes : [])
            .flatMap(placesOf)
            .map((mark): Mark => ({ ...mark, tone: 'good', hollow: true })),
          ...found.map((position, i) => named(notes[i], position)),
          ...(wrongPlace ? [wrongMark(wrongPlace)] : []),
        ]}
        onPress={tap}
      />
    </>
  );
}
