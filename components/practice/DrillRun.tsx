import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrillMicrophone } from '../../hooks/useDrillMicrophone';
import type { Pause } from '../../hooks/usePause';
import {
  awaitsFirstStrum,
  type Attempt,
  type Move,
  type Round,
} from '../../model/drills/round';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Screen } from '../../widgets/Screen';
import { QuestionFrame } from './QuestionFrame';
import { ChangeView } from './questions/ChangeView';
import { ChoiceView } from './questions/ChoiceView';
import { NotesView } from './questions/NotesView';
import { StrummedChangeView } from './questions/StrummedChangeView';
import { TimedView } from './questions/TimedView';

interface Props {
  round: Round;
  attempt: Attempt;
  microphone: boolean;
  pause: Pause;
  onMove(move: Move): void;
}

export function DrillRun({
  round,
  attempt,
  microphone,
  pause: { paused, resume },
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ear, trouble } = useDrillMicrophone(microphone);

  // The question leaves the screen, and its clock and sound go with it.
  if (paused) {
    const goOn = (): void => {
      resume();
      if (trouble?.problem === 'interrupted') {
        trouble.onRetry();
      }
    };
    return (
      <Screen
        foot={
          <Button
            main
            icon="play"
            label={t('practice.paused.resume')}
            onPress={goOn}
          />
        }
      >
        <EmptyState
          icon="pause"
          title={t('practice.paused.title')}
          detail={t('practice.paused.detail')}
        />
      </Screen>
    );
  }

  const frame = { round, trouble, onNext: () => onMove({ type: 'next' }) };
  const shared = { tuning: round.tuning, ear, onMove };
  const waiting = ear !== null && awaitsFirstStrum(round);
  return attempt.kind === 'timed' ? (
    <TimedView {...shared} attempt={attempt} frame={frame} />
  ) : (
    <QuestionFrame
      {...frame}
      action={
        waiting ? (
          <Button
            main
            grow
            label={t('practice.go')}
            onPress={() => onMove({ type: 'strum', chord: 'from' })}
          />
        ) : undefined
      }
    >
      {attempt.kind === 'choice' && (
        <ChoiceView {...shared} attempt={attempt} />
      )}
      {attempt.kind === 'notes' && <NotesView {...shared} attempt={attempt} />}
      {attempt.kind === 'change' &&
        (ear ? (
          <StrummedChangeView {...shared} attempt={attempt} waiting={waiting} />
        ) : (
          <ChangeView {...shared} attempt={attempt} />
        ))}
    </QuestionFrame>
  );
}
