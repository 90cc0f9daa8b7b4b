import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useLivePart, useService } from '../../hooks/services';
import { sequence } from '../../model/range';
import { Lettering } from '../../Primitives';
import { Metronome } from '../../services/sound/Metronome';

const Line = styled.View`
  flex-direction: row;
  flex-grow: 1;
  gap: 8px;
  min-height: 72px;
`;

const Block = styled.View<{ $tone: 'text' | 'accent'; $lit: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $tone }) => theme[$tone]};
  border-radius: 4px;
  background-color: ${({ theme, $tone, $lit }) => theme[$lit ? $tone : 'page']};
`;

interface Props {
  beats: number;
  accent: boolean;
  subdivision: number;
}

/** The bar, large enough to follow from a music stand. Each click of a beat is a dot. */
export function BeatBlocks({
  beats,
  accent,
  subdivision,
}: Props): ReactElement {
  const lit = useLivePart(
    useService(Metronome).scheduler.cue,
    cue => cue?.beat,
  );
  const numeralSize = Math.round(useWindowDimensions().height / 16);
  return (
    <Line aria-hidden>
      {sequence(beats).map(beat => (
        <Block
          key={beat}
          testID={beat === lit ? 'lit' : undefined}
          $tone={accent && beat === 0 ? 'text' : 'accent'}
          $lit={beat === lit}
        >
          <Lettering $size={numeralSize} $tone={beat === lit ? 'page' : 'dim'}>
            {beat + 1}
          </Lettering>
          {subdivision > 1 && (
            <Lettering $size={18} $tone={beat === lit ? 'page' : 'dim'}>
              {Array(subdivision).fill('•').join(' ')}
            </Lettering>
          )}
        </Block>
      ))}
    </Line>
  );
}
