import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../../hooks/usePlayback';
import {
  isRightNote,
  rightPositions,
  spellAnswer,
} from '../../../model/drills/neckAnswers';
import type { NotesQuestion } from '../../../model/drills/question';
import {
  fixedPerformance,
  melodyPerformance,
} from '../../../model/playback/performance';
import { pluckCourses } from '../../../model/synthesis/strokes';
import type { Position } from '../../../model/theory/neck';
import { Caption, Group, Headline } from '../../../Primitives';
import type { Mark } from '../../../widgets/Fretboard';
import { Neck } from '../../../widgets/Neck';
import { Staff } from '../../../widgets/Staff';
import { useHandler } from '../../../hooks/useLatest';
import { useNames } from '../../../hooks/useNames';
import type { QuestionProps } from '../answer';
import type { DrillEar } from '../../../hooks/useDrillMicrophone';
import { HearAgain } from './HearAgain';

export function NotesView({
  question,
  tuning,
  answered,
  ear,
  onAnswer,
}: QuestionProps<NotesQuestion> & { ear: DrillEar | null }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { play } = usePlayback();
  const [tapped, setTapped] = useState<Mark[]>([]);
  const { notes, prompt, firstFret, fretCount } = question;
  const nameOf = (note: number): string =>
    prompt === 'staff'
      ? names.pitch(note)
      : names.note(spellAnswer(question, note));
  const placesOf = (note: number): Mark[] =>
    rightPositions(question, note, tuning.midi).map(position => ({
      ...position,
      label: names.note(spellAnswer(question, note)),
    }));
  const markAt = (note: number, { course, fret }: Position): Mark | undefined =>
    placesOf(note).find(each => each.course === course && each.fret === fret);

  function conclude(correct: boolean, heard: string = ''): void {
    onAnswer({
      correct: Number(correct),
      outOf: 1,
      detail:
        `${t('practice.answerWas', { answer: notes.map(nameOf).join(' ') })} ${heard}`.trim(),
    });
  }

  function tap(position: Position): void {
    // The microphone must not hear the app's own notes.
    if (!ear) {
      play(
        fixedPerformance([
          { seconds: 1, plucks: pluckCourses(tuning.midi, [position]) },
        ]),
      );
    }
    const replaysGivenNote =
      prompt === 'phrase' &&
      tapped.length === 0 &&
      markAt(question.firstNote, position);
    if (answered || replaysGivenNote) {
      return;
    }
    const right = markAt(notes[tapped.length], position);
    setTapped([...tapped, right ?? { ...position, tone: 'bad', label: '×' }]);
    if (!right || tapped.length + 1 === notes.length) {
      conclude(Boolean(right));
    }
  }

  const onHeard = useHandler((note: number) =>
    conclude(
      isRightNote(question, notes[0], note),
      t('practice.heard', { note: names.pitch(note) }),
    ),
  );
  useEffect(
    () =>
      ear?.frames.subscribe(frame => {
        const note = frame && ear.notes.hear(frame);
        if (note !== null) {
          onHeard(note);
        }
      }),
    [ear, onHeard],
  );

  const given =
    prompt === 'phrase' ? placesOf(question.firstNote).slice(0, 1) : [];
  const solution = answered
    ? notes.flatMap(note =>
        placesOf(note).slice(0, notes.length > 1 ? 1 : undefined),
      )
    : [];
  return (
    <>
      <Group>
        <Headline $centred>
          {prompt === 'scale'
            ? names.scale(notes[0], question.scale)
            : t(`practice.prompts.${prompt}`, {
                note: nameOf(
                  prompt === 'phrase' ? question.firstNote : notes[0],
                ),
                count: notes.length,
              })}
        </Headline>
        {prompt === 'scale' && (
          <Caption $centred>
            {t(question.descending ? 'practice.scaleDown' : 'practice.scaleUp')}
          </Caption>
        )}
        {prompt === 'staff' && <Staff midi={notes[0]} />}
        {prompt === 'phrase' && (
          <HearAgain
            sound={melodyPerformance([question.firstNote, ...notes], 0.7)}
          />
        )}
        {ear && <Caption $centred>{t('practice.playToMicrophone')}</Caption>}
      </Group>
      <Neck
        tuning={tuning}
        firstFret={firstFret}
        fretCount={fretCount}
        marks={[
          ...given,
          ...solution.map((mark): Mark => ({
            ...mark,
            tone: 'good',
            hollow: true,
          })),
          ...tapped,
        ]}
        onPress={tap}
      />
    </>
  );
}
