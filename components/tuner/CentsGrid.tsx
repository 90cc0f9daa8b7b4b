import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { signed } from '../../formatters/numbers';
import { NEEDLE_CENTS } from '../../model/tuner/advice';
import { IN_TUNE_CENTS } from '../../model/tuner/SettleTimer';
import { DrawingLabel } from '../../widgets/DrawingLabel';
import { placeOf } from './centsScale';

/** The room for the figures, on the left. */
export const GRID_MARGIN = 28;
const LINES = [-NEEDLE_CENTS, -10, 10, NEEDLE_CENTS];
/** Under this reach only ±10 are named. */
const ROOMY = 40;

interface Props {
  width: number;
  height: number;
  /** From the middle to either end of the scale. */
  reach: number;
}

/** The dial's scale stood upright, with sharp at the top. */
export const CentsGrid = memo(({ width, height, reach }: Props) => {
  const theme = useTheme();
  const yOf = (cents: number): number => height / 2 - reach * placeOf(cents);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect
          x={GRID_MARGIN}
          y={yOf(IN_TUNE_CENTS)}
          width={width - GRID_MARGIN}
          height={yOf(-IN_TUNE_CENTS) - yOf(IN_TUNE_CENTS)}
          fill={theme.panel}
        />
        <Path
          d={LINES.map(cents => `M${GRID_MARGIN} ${yOf(cents)}H${width}`).join(
            '',
          )}
          stroke={theme.divider}
        />
      </Svg>
      {(reach < ROOMY ? [-10, 10] : [0, ...LINES]).map(cents => (
        <DrawingLabel
          key={cents}
          at={[GRID_MARGIN / 2 - 2, yOf(cents)]}
          size={12}
          tone="dim"
          text={signed(cents)}
        />
      ))}
    </View>
  );
});
