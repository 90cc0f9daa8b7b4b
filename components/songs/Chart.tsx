import { Fragment, memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import styled from 'styled-components/native';
import { useCue } from '../../hooks/usePlayback';
import { BEATS } from '../../model/theory/meter';
import type { Bar, Song } from '../../model/playback/song';
import { Heading, Lettering, TOUCH_SIZE } from '../../Primitives';
import { Touchable } from '../../widgets/Touchable';

const Bars = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: 8px;
`;

const SectionName = styled(Heading)`
  width: 100%;
  margin-top: 8px;
`;

const Cell = styled.View<{ $current: boolean }>`
  width: 25%;
  border-left-width: 2px;
  border-color: ${({ theme }) => theme.outline};
  background-color: ${({ theme, $current }) => ($current ? theme.accent : theme.panel)};
`;

const ChordButton = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
`;

interface Shared {
  /** The name to show for each symbol in the chart. */
  chordNames: Record<string, string>;
  onChord(symbol: string): void;
  /** Called with the bar that has just begun. */
  onReach(bar: View): void;
}

const BarCell = memo(
  ({
    bar,
    oddMeter,
    current,
    chordNames,
    onChord,
    onReach,
  }: Shared & { bar: Bar; oddMeter: boolean; current: boolean }) => {
    const cell = useRef<View>(null);
    useEffect(() => {
      if (current && cell.current) {
        onReach(cell.current);
      }
    }, [current, onReach]);
    return (
      <Cell ref={cell} testID="bar" aria-current={current} $current={current}>
        {bar.chords.map((symbol, i) => (
          <ChordButton key={i} onPress={() => onChord(symbol)}>
            <Lettering
              $size={chordNames[symbol].length > 3 ? 20 : 24}
              $tone={current ? 'page' : 'text'}
            >
              {chordNames[symbol]}
            </Lettering>
            {oddMeter && (
              <Lettering $size={14} $tone={current ? 'page' : 'dim'}>
                {bar.beats}/4
              </Lettering>
            )}
          </ChordButton>
        ))}
      </Cell>
    );
  },
);

export function Chart({
  song,
  playing,
  ...shared
}: Shared & { song: Song; playing: boolean }): ReactElement {
  const { t } = useTranslation();
  const currentBar = useCue(playing, 'bar');
  return (
    <Bars>
      {song.bars.map((bar, i) => (
        <Fragment key={i}>
          {bar.section && (
            <SectionName role="heading">
              {t(`songs.sections.${bar.section}`)}
            </SectionName>
          )}
          <BarCell
            {...shared}
            bar={bar}
            oddMeter={bar.beats !== BEATS[song.meter]}
            current={i === currentBar}
          />
        </Fragment>
      ))}
    </Bars>
  );
}
