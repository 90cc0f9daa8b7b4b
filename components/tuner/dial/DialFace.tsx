import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { signed } from '../../../formatters/numbers';
import { sequence } from '../../../model/range';
import { NEEDLE_CENTS } from '../../../model/tuner/advice';
import { IN_TUNE_CENTS } from '../../../model/tuner/SettleTimer';
import { DrawingLabel } from '../../../widgets/DrawingLabel';
import { pointAt, type DialGeometry } from './geometry';

const MARKS = sequence(21).map(mark => 5 * mark - NEEDLE_CENTS);

export function DialFace({
  dial,
  inTune,
}: {
  dial: DialGeometry;
  inTune: boolean;
}): ReactElement {
  const theme = useTheme();
  const marks = (cents: number[], length: number): string =>
    cents
      .map(each => `M${pointAt(dial, each, 0)}L${pointAt(dial, each, length)}`)
      .join('');
  const band = [
    [-1, -3],
    [1, -3],
    [1, 24],
    [-1, 24],
  ].map(([side, inset]) => pointAt(dial, side * IN_TUNE_CENTS, inset));

  return (
    <View aria-hidden>
      <Svg
        width={dial.width}
        height={dial.height}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={marks(
            MARKS.filter(cents => cents % 10 !== 0),
            9,
          )}
          stroke={theme.outline}
        />
        <Path
          d={marks(
            MARKS.filter(cents => cents % 10 === 0 && cents !== 0),
            18,
          )}
          stroke={theme.accent}
        />
        <Path
          d={`M${band.join('L')}Z`}
          stroke={inTune ? theme.good : theme.accent}
          fill={inTune ? theme.good : theme.panel}
        />
      </Svg>
      {[-50, -20, 20, 50].map(cents => (
        <DrawingLabel
          key={cents}
          at={pointAt(dial, cents, 31)}
          size={11 + 2 * dial.scale}
          tone="dim"
          text={signed(cents)}
        />
      ))}
    </View>
  );
}
