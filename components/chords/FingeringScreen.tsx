import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../hooks/usePlayback';
import { usePlayingTuning } from '../../hooks/useTuning';
import { describeFinger } from '../../formatters/fingering';
import { chordPerformance } from '../../model/playback/performance';
import { COURSES, FINGERS } from '../../model/theory/neck';
import type { ScreenProps } from '../routes';
import { Body, Row, Title } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { Button } from '../../widgets/Button';
import { fretWindow } from '../../widgets/ChordDiagram';
import { Fretboard, type Mark } from '../../widgets/Fretboard';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';
import { gripsOf } from '../../model/theory/grips';

export function FingeringScreen({
  route: { params },
}: ScreenProps<'Fingering'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const { play } = usePlayback();
  const [step, setStep] = useState(0);
  const shapes = gripsOf(params, tuning);
  // Another tuning may have fewer shapes for this chord.
  const fingering = shapes[params.shape] ?? shapes[0];
  if (!fingering) {
    return (
      <Body $centred>{t('music.noGrip', { chord: names.chord(params) })}</Body>
    );
  }
  const { frets, fingers, barre, notes } = fingering;
  const finger = FINGERS[step];
  const placed = COURSES.filter(
    course => fingers[course] > 0 && fingers[course] <= finger,
  );
  const marks = placed.map((course): Mark => ({
    course,
    fret: frets[course],
    label: String(fingers[course]),
    hollow: fingers[course] < finger,
  }));
  const instruction = describeFinger(fingering, finger, t);

  return (
    <Screen
      foot={
        <>
          <Announcement text={instruction}>
            <Body $centred>{instruction}</Body>
          </Announcement>
          <Row>
            <Button
              iconOnly
              icon="chevron-left"
              label={t('chords.previousFinger')}
              disabled={step === 0}
              onPress={() => setStep(step - 1)}
            />
            {finger < 4 ? (
              <Button
                grow
                label={t('chords.nextFinger')}
                onPress={() => setStep(step + 1)}
              />
            ) : (
              <Button
                grow
                icon="play"
                label={t('common.play')}
                onPress={() => play(chordPerformance(notes))}
              />
            )}
          </Row>
        </>
      }
    >
      <Title>
        {t('chords.fingerStep', { chord: names.chord(params), finger })}
      </Title>
      <Fretboard
        {...fretWindow(fingering)}
        width={260}
        rowHeight={36}
        marks={marks}
        barre={
          barre && placed.includes(barre.fromCourse - 1) ? barre : undefined
        }
        courseNames={names.openCourses(tuning)}
      />
    </Screen>
  );
}
