import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { sequence } from '../model/range';
import { Lettering, Wrap } from '../Primitives';

const Light = styled.View<{ $lit: boolean }>`
  justify-content: center;
  width: 60px;
  height: 60px;
  border-radius: 30px;
  border: 2px solid ${({ theme }) => theme.accent};
  background-color: ${({ theme, $lit }) => ($lit ? theme.accent : theme.page)};
`;

export function BeatLights({
  beats,
  beat,
}: {
  beats: number;
  beat: number | null;
}): ReactElement {
  const lit = beat === null ? null : Math.floor(beat);
  return (
    <Wrap aria-hidden>
      {sequence(beats).map(each => (
        <Light
          key={each}
          testID={each === lit ? 'lit' : undefined}
          $lit={each === lit}
        >
          <Lettering $size={24} $tone={each === lit ? 'page' : 'text'}>
            {each + 1}
          </Lettering>
        </Light>
      ))}
    </Wrap>
  );
}
