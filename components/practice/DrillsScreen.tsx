import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { DRILLS } from '../../content/drillList';
import { useAppSelector } from '../../hooks/store';
import { bestScore } from '../../model/drills/history';
import { LEVELS } from '../../model/records/progress';
import type { ScreenProps } from '../routes';
import { Caption, Strong, Wrap } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { Screen } from '../../widgets/Screen';
import { DRILL_ICONS } from './icons';
import { useLanguage } from '../../hooks/useNames';

const Tile = styled(Card)`
  flex-grow: 1;
  width: 45%;
  align-items: center;
  gap: 4px;
  padding: 12px 4px;
`;

export function DrillsScreen({
  navigation,
}: ScreenProps<'Drills'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const history = useAppSelector(state => state.drillResults);

  function bestOf(drillId: string): string {
    const lines = LEVELS.flatMap(level => {
      const score = bestScore(history, drillId, level);
      return score === null ? [] : t('practice.bestAtLevel', { level, score });
    });
    return lines.join('\n') || t('practice.notPlayed');
  }

  return (
    <Screen>
      <Wrap>
        {DRILLS.map(({ id, kind, title }) => (
          <Tile
            key={id}
            onPress={() => navigation.navigate('Drill', { drillId: id })}
          >
            <Icon name={DRILL_ICONS[kind]} tone="accent" size={36} />
            <Strong $centred maxFontSizeMultiplier={1.3}>
              {title[language]}
            </Strong>
            <Caption $centred>{bestOf(id)}</Caption>
          </Tile>
        ))}
      </Wrap>
    </Screen>
  );
}
