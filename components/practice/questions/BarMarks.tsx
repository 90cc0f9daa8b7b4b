import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { JudgedBar, JudgedStroke } from '../../../model/drills/timedScore';
import {
  Caption,
  Fill,
  Group,
  Lettering,
  Row,
  Wrap,
} from '../../../Primitives';
import { Icon } from '../../../widgets/Icon';

const LOOKS = {
  onTime: { name: 'check-bold', tone: 'good' },
  early: { name: 'arrow-left-bold', tone: 'waiting' },
  late: { name: 'arrow-right-bold', tone: 'waiting' },
  miss: { name: 'close-thick', tone: 'bad' },
  extra: { name: 'plus-thick', tone: 'bad' },
} as const;
type Look = keyof typeof LOOKS;

const BarNumber = styled(Lettering)<{ $right: boolean }>`
  width: 28px;
  border-radius: 4px;
  background-color: ${({ theme, $right }) => ($right ? theme.good : theme.page)};
`;

function lookOf({ verdict, errorMs }: JudgedStroke): Look {
  if (verdict === 'close') {
    return Number(errorMs) < 0 ? 'early' : 'late';
  }
  return verdict;
}

/** How each stroke of each bar went. */
export function BarMarks({ bars }: { bars: JudgedBar[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group>
      <Wrap>
        {(Object.keys(LOOKS) as Look[]).map(look => (
          <Row key={look}>
            <Icon {...LOOKS[look]} size={18} />
            <Caption>{t(`practice.marks.${look}`)}</Caption>
          </Row>
        ))}
      </Wrap>
      {bars.map(({ strokes, extraTaps, correct }, bar) => {
        const looks = [
          ...strokes.map(lookOf),
          extraTaps > 0 ? ('extra' as const) : null,
        ];
        const spoken = looks
          .flatMap(look => (look ? t(`practice.marks.${look}`) : []))
          .join(', ');
        return (
          <Row
            key={bar}
            accessible
            role="img"
            aria-label={t('practice.barMarks', { bar: bar + 1, marks: spoken })}
          >
            <BarNumber
              $size={16}
              $tone={correct ? 'page' : 'dim'}
              $right={correct}
            >
              {bar + 1}
            </BarNumber>
            {looks.map((look, i) => (
              <Fill key={i}>{look && <Icon {...LOOKS[look]} size={22} />}</Fill>
            ))}
          </Row>
        );
      })}
    </Group>
  );
}
