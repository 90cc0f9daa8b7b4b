import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useAppSelector } from '../../hooks/store';
import { bestScore } from '../../model/drills/history';
import { LEVELS, type Level } from '../../model/records/progress';
import { Caption, Fill, Group, Row, Strong } from '../../Primitives';
import { Touchable } from '../../widgets/Touchable';

const Cards = styled(Group)`
  flex-grow: 1;
`;

const LevelCard = styled(Touchable)<{ $chosen: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 8px 12px;
  border: 2px solid
    ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.divider)};
  border-radius: 4px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.panel : theme.page)};
`;

const Head = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 0;
  margin-bottom: 2px;
`;

const STEP = 12;
const SIDE = LEVELS.length * STEP + 2;

/** A terrace with a step for each level. */
function Steps({
  level,
  filled,
}: {
  level: Level;
  filled: boolean;
}): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={SIDE} height={SIDE}>
      <Path
        d={`M${(SIDE - level * STEP) / 2} ${(SIDE + level * STEP) / 2}${`v-${STEP}h${STEP}`.repeat(level)}v${level * STEP}z`}
        strokeWidth={2}
        stroke={filled ? theme.accent : theme.outline}
        fill={filled ? theme.accent : 'none'}
      />
    </Svg>
  );
}

interface Props {
  drillId: string;
  value: Level;
  describe(level: Level): string;
  onChange(level: Level): void;
}

export function LevelCards({
  drillId,
  value,
  describe,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const history = useAppSelector(state => state.drillResults);
  return (
    <Cards
      role="radiogroup"
      aria-label={t('practice.difficulty')}
      collapsable={false}
    >
      {LEVELS.map(level => {
        const score = bestScore(history, drillId, level);
        const chosen = level === value;
        return (
          <LevelCard
            key={level}
            role="radio"
            aria-checked={chosen}
            $chosen={chosen}
            onPress={() => onChange(level)}
          >
            <Steps level={level} filled={chosen} />
            <Fill>
              <Head>
                <Strong>{t('practice.level', { level })}</Strong>
                <Caption $tone={score === null ? 'dim' : 'accent'}>
                  {score === null
                    ? t('practice.notPlayed')
                    : t('practice.bestScore', { score })}
                </Caption>
              </Head>
              <Caption $tone={chosen ? 'text' : 'dim'}>
                {describe(level)}
              </Caption>
            </Fill>
          </LevelCard>
        );
      })}
    </Cards>
  );
}
