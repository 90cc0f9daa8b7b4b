import { useMemo, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { Tuning } from '../../../model/theory/tuning';
import type { Advice } from '../../../model/tuner/advice';
import type { TunerSession } from '../../../model/tuner/session';
import { Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { useNames } from '../../../hooks/useNames';
import { useSize } from '../../../hooks/useSize';
import { HEADSTOCK_HEIGHT, headstockGeometry } from './geometry';
import { HeadstockDrawing } from './HeadstockDrawing';
import { Peg } from './Peg';

/** Phones ignore flex-basis inside a scroll view. */
const Area = styled.View`
  flex-grow: 2.4;
  min-height: ${HEADSTOCK_HEIGHT}px;
`;

interface Props {
  tuning: Tuning;
  session: TunerSession;
  advice: Live<Advice>;
  onSelect(string: number): void;
}

export function Headstock({
  tuning,
  session,
  advice,
  onSelect,
}: Props): ReactElement {
  const { leftHanded } = useTheme();
  const names = useNames();
  const [size, onLayout] = useSize();
  const head = useMemo(
    () => size && headstockGeometry(size, leftHanded),
    [size, leftHanded],
  );
  return (
    <Area onLayout={onLayout}>
      {head && (
        <>
          <Overlay aria-hidden>
            <HeadstockDrawing
              head={head}
              midi={tuning.midi}
              selected={session.selected}
            />
          </Overlay>
          {session.tuned.map((tuned, string) => (
            <Peg
              key={string}
              head={head}
              string={string}
              note={names.string(tuning, string)}
              tuned={tuned}
              selected={string === session.selected}
              advice={advice}
              onPress={onSelect}
            />
          ))}
        </>
      )}
    </Area>
  );
}
