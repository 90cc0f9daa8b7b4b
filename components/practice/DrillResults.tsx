import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QUESTION_COUNT, type Level } from '../../model/records/progress';
import { Wrap } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Facts } from '../../widgets/Facts';
import { ProgressBar } from '../../widgets/ProgressBar';
import { Screen } from '../../widgets/Screen';

const GOOD_SCORE = 8;

interface Props {
  level: Level;
  score: number;
  best: number;
  onAgain(): void;
  onDone(): void;
}

export function DrillResults({
  level,
  score,
  best,
  onAgain,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const outcome = score >= GOOD_SCORE ? 'good' : 'keepGoing';
  return (
    <Screen
      foot={
        <Wrap>
          <Button
            grow
            tone="outline"
            label={t('practice.again')}
            onPress={onAgain}
          />
          <Button grow label={t('practice.done')} onPress={onDone} />
        </Wrap>
      }
    >
      <EmptyState
        icon={outcome === 'good' ? 'trophy-outline' : 'flag-checkered'}
        title={t(`practice.${outcome}.title`)}
        detail={t(`practice.${outcome}.detail`)}
      />
      <ProgressBar share={score / QUESTION_COUNT} />
      <Facts
        facts={[
          [t('practice.score'), t('practice.outOfTen', { score })],
          [t('practice.best'), t('practice.outOfTen', { score: best })],
          [t('practice.difficulty'), String(level)],
        ]}
      />
    </Screen>
  );
}
