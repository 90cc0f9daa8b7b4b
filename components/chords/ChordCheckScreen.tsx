import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCourse } from '../../formatters/answers';
import { useChordCheck } from '../../hooks/useChordCheck';
import { useNames } from '../../hooks/useNames';
import { useTitle } from '../../hooks/useTitle';
import { usePlayingTuning } from '../../hooks/useTuning';
import { faultyCourses } from '../../model/drills/chordCheck';
import { gripsOf } from '../../model/theory/grips';
import type { Fingering } from '../../model/theory/neck';
import { Caption, Headline } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { Button } from '../../widgets/Button';
import type { Mark } from '../../widgets/Fretboard';
import { gripBoard, wrongMark } from '../../widgets/marks';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Neck } from '../../widgets/Neck';
import { Screen } from '../../widgets/Screen';
import { VerdictSpace } from '../../widgets/Verdict';
import type { ScreenProps } from '../routes';
import { CourseVerdicts } from './CourseVerdicts';
import { NoGrip } from './NoGrip';

function Check({ fingering }: { fingering: Fingering }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const { check, trouble, choose, restart } = useChordCheck(
    fingering.frets,
    tuning,
  );

  const { due, verdicts } = check;
  const faulty = faultyCourses(check);
  const headline =
    due === null
      ? t('chords.check.clean')
      : t(verdicts[due] ? 'chords.check.again' : 'chords.check.pluck', {
          course: due + 1,
        });
  const detail =
    [
      ...faulty.map(course => describeCourse(check, course, t, names)),
      ...(['dead', 'otherNote'] as const)
        .filter(fault => verdicts.some(verdict => verdict?.is === fault))
        .slice(0, 1)
        .map(fault => t(`chords.check.cures.${fault}`)),
    ].join(' ') || t(due === null ? 'chords.check.repeat' : 'chords.check.how');

  const board = gripBoard(fingering);
  const isShown = (fret: number): boolean =>
    fret === 0 ||
    (fret >= board.firstFret && fret < board.firstFret + board.fretCount);
  const marks = board.marks.flatMap((mark, course): Mark[] => {
    const verdict = verdicts[course];
    if (verdict?.is === 'wrongFret' && isShown(verdict.fret)) {
      return [mark, wrongMark({ course, fret: verdict.fret })];
    }
    return [
      verdict
        ? { ...mark, tone: verdict.is === 'right' ? 'good' : 'bad' }
        : mark,
    ];
  });

  return (
    <Screen
      foot={
        !trouble && (
          <>
            <CourseVerdicts check={check} onChoose={choose} />
            <Button
              main={due === null}
              icon="restore"
              label={t('chords.check.restart')}
              onPress={restart}
            />
          </>
        )
      }
    >
      {trouble ? (
        <MicrophoneHelp {...trouble} meanwhile={t('chords.check.byEar')} />
      ) : (
        <VerdictSpace>
          <Announcement text={`${headline}. ${detail}`}>
            <Headline $centred $tone={due === null ? 'good' : 'text'}>
              {headline}
            </Headline>
            <Caption $centred $tone={faulty.length > 0 ? 'text' : 'dim'}>
              {detail}
            </Caption>
          </Announcement>
        </VerdictSpace>
      )}
      <Neck
        {...board}
        tuning={tuning}
        marks={marks}
        litCourse={trouble ? null : due}
      />
    </Screen>
  );
}

export function ChordCheckScreen({
  route: { params },
}: ScreenProps<'ChordCheck'>): ReactElement {
  const { t } = useTranslation();
  const name = useNames().chord(params.chord);
  const tuning = usePlayingTuning();
  useTitle(t('chords.check.title', { chord: name }));
  // The shape that the player came with is another chord once the tuning has changed.
  const strings = tuning.midi.join();
  const [firstStrings] = useState(strings);
  const fingering =
    strings === firstStrings
      ? params.fingering
      : gripsOf(params.chord, tuning).at(0);
  return fingering ? (
    <Check key={strings} fingering={fingering} />
  ) : (
    <NoGrip name={name} />
  );
}
