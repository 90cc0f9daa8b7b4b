import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../../hooks/usePlayback';
import type { ChangeQuestion } from '../../../model/drills/question';
import { chordPerformance } from '../../../model/playback/performance';
import { voicingFaults } from '../../../model/theory/chords';
import { stringNotes } from '../../../model/theory/neck';
import { Body, Fill, Headline, Row } from '../../../Primitives';
import { ChordDiagram } from '../../../widgets/ChordDiagram';
import { ShapeNeck } from '../../../widgets/ShapeNeck';
import { useHandler } from '../../../hooks/useLatest';
import { useNames } from '../../../hooks/useNames';
import { gripsOf } from '../../../model/theory/grips';
import type { QuestionProps } from '../answer';

export function ChangeView({
  question: { from, to, seconds, showShape },
  tuning,
  answered,
  onAnswer,
}: QuestionProps<ChangeQuestion>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { play } = usePlayback();
  const [target] = gripsOf(to, tuning);
  const [frets, setFrets] = useState(gripsOf(from, tuning)[0].frets);
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const chord = names.chord(to);
  const sound = (held: number[]): void =>
    play(chordPerformance(stringNotes(tuning.midi, held)));

  useFocusEffect(
    useCallback(() => {
      const clock = answered
        ? undefined
        : setInterval(
            () => setSecondsLeft(left => Math.max(0, left - 1)),
            1000,
          );
      return () => clearInterval(clock);
    }, [answered]),
  );
  const giveUp = useHandler(() =>
    onAnswer({ correct: 0, outOf: 1, detail: t('practice.timeUp', { chord }) }),
  );
  useEffect(() => {
    if (secondsLeft === 0) {
      giveUp();
    }
  }, [secondsLeft, giveUp]);

  function change(held: number[]): void {
    if (answered) {
      return;
    }
    setFrets(held);
    if (!voicingFaults(to, stringNotes(tuning.midi, held))) {
      sound(held);
      onAnswer({
        correct: 1,
        outOf: 1,
        detail: t('practice.inTime', { chord, seconds: secondsLeft }),
      });
    }
  }

  return (
    <>
      <Row>
        <Fill>
          <Headline $centred>
            {t('practice.changeTo', { from: names.chord(from), to: chord })}
          </Headline>
          <Body
            role="timer"
            $centred
            $tone={secondsLeft <= 3 ? 'waiting' : 'dim'}
          >
            {t('practice.secondsLeft', { seconds: secondsLeft })}
          </Body>
        </Fill>
        {showShape && (
          <ChordDiagram
            name={chord}
            fingering={target}
            width={96}
            onPlay={() => sound(target.frets)}
          />
        )}
      </Row>
      <ShapeNeck
        tuning={tuning}
        fretCount={5}
        frets={secondsLeft === 0 ? target.frets : frets}
        tone={answered ? 'good' : 'accent'}
        onChange={change}
      />
    </>
  );
}
