import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { JudgedBar, JudgedStroke } from '../../../model/drills/timedScore';
import type { Grid } from '../../../model/playback/rhythm';
import { Caption, Fill, Lettering, Row, Wrap } from '../../../Primitives';
import { Icon } from '../../../widgets/Icon';
import { StrumGrid } from '../../../widgets/StrumGrid';

const LOOKS = {
  onTime: { name: 'check-bold', tone: 'good' },
  early: { name: 'arrow-left-bold', tone: 'waiting' },
  late: { name: 'arrow-right-bold', tone: 'waiting' },
  miss: { name: 'close-thick', tone: 'bad' },
  extra: { name: 'plus-thick', tone: 'bad' },
} as const;
type Look = keyof typeof LOOKS;

const Table = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 4px;
`;

const Line = styled(Row)`
  gap: 0;
`;

const Slot = styled(Fill)`
  align-items: center;
`;

const Margin = styled.View<{ $right?: boolean }>`
  width: 26px;
  border-radius: 4px;
  background-color: ${({ theme, $right }) => ($right ? theme.good : theme.page)};
`;

const Legend = styled(Wrap)`
  margin-top: 8px;
  row-gap: 0;
`;

function lookOf({ verdict, errorMs }: JudgedStroke): Look {
  if (verdict === 'close') {
    return Number(errorMs) < 0 ? 'early' : 'late';
  }
  return verdict;
}

/** How each stroke of each bar went, under its place in the pattern. */
export function BarMarks({
  grid,
  bars,
}: {
  grid: Grid;
  bars: JudgedBar[];
}): ReactElement {
  const { t } = useTranslation();
  const struck = grid.slots.flatMap((stroke, slot) => (stroke ? [slot] : []));
  return (
    <Table>
      <Line>
        <Margin />
        <Fill>
          <StrumGrid grid={grid} />
        </Fill>
        <Margin />
      </Line>
      {bars.map(({ strokes, extraTaps, correct }, bar) => {
        const looks = strokes.map(lookOf);
        const spoken = [...looks, ...(extraTaps > 0 ? ['extra' as const] : [])]
          .map(look => t(`practice.marks.${look}`))
          .join(', ');
        return (
          <Line
            key={bar}
            accessible
            role="img"
            aria-label={t('practice.barMarks', { bar: bar + 1, marks: spoken })}
          >
            <Margin $right={correct}>
              <Lettering $size={16} $tone={correct ? 'page' : 'dim'}>
                {bar + 1}
              </Lettering>
            </Margin>
            {grid.slots.map((stroke, slot) => (
              <Slot key={slot}>
                {stroke && (
                  <Icon
                    {...LOOKS[looks[struck.indexOf(slot)]]}
                    size={grid.slots.length > 8 ? 18 : 22}
                  />
                )}
              </Slot>
            ))}
            <Margin>
              {extraTaps > 0 && <Icon {...LOOKS.extra} size={22} />}
            </Margin>
          </Line>
        );
      })}
      <Legend>
        {(Object.keys(LOOKS) as Look[]).map(look => (
          <Line key={look}>
            <Icon {...LOOKS[look]} size={18} />
            <Caption> {t(`practice.marks.${look}`)}</Caption>
          </Line>
        ))}
      </Legend>
    </Table>
  );
}
