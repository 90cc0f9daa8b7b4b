import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppSelector } from '../../hooks/store';
import { changesAMinute } from '../../model/drills/changeAttempt';
import { GOOD_SHARE, scoresOf } from '../../model/drills/history';
import { scoreOf, type Round } from '../../model/drills/round';
import { QUESTION_COUNT, type Level } from '../../model/records/progress';
import { Caption, Headline, Lettering, Row, Wrap } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Facts } from '../../widgets/Facts';
import { Icon } from '../../widgets/Icon';
import { Screen } from '../../widgets/Screen';
import { RecentScores } from './RecentScores';

const Outcome = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
`;

interface Props {
  drillId: string;
  level: Level;
  round: Round;
  onAgain(): void;
  onDone(): void;
}

export function DrillResults({
  drillId,
  level,
  round,
  onAgain,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const history = useAppSelector(state => state.drillResults);
  const scores = scoresOf(history, drillId, level);
  const score = scoreOf(round) ?? 0;
  const outcome = score >= GOOD_SHARE * QUESTION_COUNT ? 'good' : 'keepGoing';
  const pace = changesAMinute(
    round.done.filter(attempt => attempt.kind === 'change'),
  );
  const facts: [string, string][] = [
    [
      t('practice.best'),
      t('practice.outOfTen', { score: Math.max(score, ...scores) }),
    ],
    [t('practice.difficulty'), String(level)],
  ];
  if (pace !== null) {
    facts.unshift([t('practice.changesAMinute'), String(pace)]);
  }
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
          <Button main grow label={t('practice.done')} onPress={onDone} />
        </Wrap>
      }
    >
      <Outcome>
        <Lettering $size={80}>{t('practice.outOfTen', { score })}</Lettering>
        <Row>
          <Icon
            name={outcome === 'good' ? 'trophy-outline' : 'flag-checkered'}
            tone="accent"
          />
          <Headline>{t(`practice.${outcome}.title`)}</Headline>
        </Row>
        <Caption $centred>{t(`practice.${outcome}.detail`)}</Caption>
      </Outcome>
      <Facts facts={facts} />
      <RecentScores scores={scores} />
    </Screen>
  );
}
