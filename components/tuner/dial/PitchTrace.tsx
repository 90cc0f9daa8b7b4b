import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Readout } from '../../../model/tuner/Needle';
import { Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import type { Box } from '../box';
import { CentsGrid, GRID_MARGIN } from '../CentsGrid';
import { TraceLine } from './TraceLine';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const NO_LINE = 'M0 0';
const THICKNESS = 3;

interface Props {
  readout: Live<Readout | null>;
  box: Box;
  /** The trace starts afresh when this changes. */
  subject?: unknown;
}

/** The last seconds of sound. It stands still in silence, so a note's drift can be read afterwards. */
export const PitchTrace = memo(({ readout, box, subject }: Props) => {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { width, height } = box;
  const reach = height / 2 - THICKNESS;
  const path = useSharedValue(NO_LINE);
  const [line] = useState(() => new TraceLine());
  useEffect(() => line.clear(), [line, subject]);
  useEffect(() => {
    const room = { width: width - GRID_MARGIN - THICKNESS, height: 2 * reach };
    const draw = (): void => path.set(line.path(room) || NO_LINE);
    draw();
    return readout.subscribe(now => {
      if (now && now.state !== 'resting') {
        line.add(now);
        draw();
      }
    });
  }, [readout, line, path, width, reach, subject]);
  const drawn = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <Overlay
      accessible
      role="img"
      aria-label={t('tuner.traceDescription')}
      style={box}
    >
      <CentsGrid width={width} height={height} reach={reach} />
      <Overlay>
        <Svg
          width={width}
          height={height}
          viewBox={`${-GRID_MARGIN} ${-height / 2} ${width} ${height}`}
        >
          <AnimatedPath
            testID="trace"
            animatedProps={drawn}
            fill="none"
            stroke={accent}
            strokeWidth={THICKNESS}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Overlay>
    </Overlay>
  );
});
