import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFinger, describeMutes } from '../../formatters/fingering';
import { useNames } from '../../hooks/useNames';
import { usePlayback } from '../../hooks/usePlayback';
import { useTitle } from '../../hooks/useTitle';
import { usePlayingTuning } from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import { gripsOf } from '../../model/theory/grips';
import { COURSES, FINGERS } from '../../model/theory/neck';
import { Caption, Row, Strong } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { Button } from '../../widgets/Button';
import { gripBoard } from '../../widgets/marks';
import { Neck } from '../../widgets/Neck';
import { Screen } from '../../widgets/Screen';
import { VerdictSpace } from '../../widgets/Verdict';
import type { ScreenProps } from '../routes';
import { NoGrip } from './NoGrip';

export function FingeringScreen({
  route: { params },
}: ScreenProps<'Fingering'>): ReactElement {
  const { t } = useTranslation();
  const name = useNames().chord(params);
  const tuning = usePlayingTuning();
  const { play } = usePlayback();
  const [step, setStep] = useState(0);
  const finger = FINGERS[step];
  useTitle(t('chords.fingerStep', { chord: name, finger }));
  const grips = gripsOf(params, tuning);
  // Another tuning may have fewer shapes for this chord.
  const grip = grips.at(params.shape) ?? grips.at(0);
  if (!grip) {
    return <NoGrip name={name} />;
  }

  const { frets, fingers, barre, notes } = grip;
  const board = gripBoard(grip);
  const open = COURSES.filter(course => frets[course] === 0);
  const unfingered = [
    ...(open.length > 0
      ? [
          t('chords.openCourses', {
            count: open.length,
            courses: open.map(course => course + 1).join(', '),
          }),
        ]
      : []),
    ...describeMutes(grip, t),
  ];
  const instruction = describeFinger(grip, finger, t);
  const last = step === FINGERS.length - 1;

  return (
    <Screen
      foot={
        <>
          <VerdictSpace>
            <Announcement text={instruction}>
              <Strong $centred>{instruction}</Strong>
            </Announcement>
          </VerdictSpace>
          <Row>
            <Button
              rapid
              iconOnly
              icon="chevron-left"
              label={t('chords.previousFinger')}
              disabled={step === 0}
              onPress={() => setStep(step - 1)}
            />
            <Button
              main
              grow
              icon={last ? 'play' : undefined}
              label={t(last ? 'common.play' : 'chords.nextFinger')}
              onPress={() =>
                last ? play(chordPerformance(notes)) : setStep(step + 1)
              }
            />
          </Row>
        </>
      }
    >
      <Neck
        {...board}
        tuning={tuning}
        marks={board.marks
          .filter(({ course }) => fingers[course] <= finger)
          .map(mark => ({ ...mark, hollow: fingers[mark.course] < finger }))}
        barre={
          barre && fingers[barre.fromCourse - 1] <= finger ? barre : undefined
        }
      />
      {unfingered.length > 0 && (
        <Caption $centred>{unfingered.join(' ')}</Caption>
      )}
    </Screen>
  );
}
