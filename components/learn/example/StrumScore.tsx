import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { exampleGrid } from '../../../content/lessons/exampleGrid';
import { useNames } from '../../../hooks/useNames';
import { useCue } from '../../../hooks/usePlayback';
import {
  isOpenStrings,
  parseChordList,
  type StrumExample,
} from '../../../model/lessons/lesson';
import { beatsOf } from '../../../model/playback/rhythm';
import { Caption, Lettering } from '../../../Primitives';
import { StrumGrid } from '../../../widgets/StrumGrid';

const Bars = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 4px;
`;

/** Four to a row, as phrases go, and narrow enough not to line up with the strokes above. */
const Bar = styled.View<{ $current: boolean }>`
  width: 22%;
  justify-content: center;
  padding: 2px 0;
  border: 1px solid ${({ theme }) => theme.outline};
  border-radius: 4px;
  background-color: ${({ theme, $current }) => ($current ? theme.accent : theme.page)};
`;

export const StrumScore = memo(
  ({ example, playing }: { example: StrumExample; playing: boolean }) => {
    const { t } = useTranslation();
    const names = useNames();
    const bar = useCue(playing, 'bar');
    const beat = useCue(playing, 'beat');
    const grid = exampleGrid(example);
    return (
      <>
        <StrumGrid
          grid={grid}
          beat={beat === null ? null : beat % beatsOf(grid)}
        />
        <Caption>{t('learn.oncePerBox')}</Caption>
        <Bars>
          {parseChordList(example.bars).map(({ chord, number: beats }, i) => (
            <Bar key={i} $current={i === bar}>
              <Lettering $size={18} $tone={i === bar ? 'page' : 'text'}>
                {isOpenStrings(chord) ? t('learn.open') : names.chord(chord)}
              </Lettering>
              {beats && (
                <Lettering $size={13} $tone={i === bar ? 'page' : 'dim'}>
                  {t('learn.beats', { count: beats })}
                </Lettering>
              )}
            </Bar>
          ))}
        </Bars>
      </>
    );
  },
);
