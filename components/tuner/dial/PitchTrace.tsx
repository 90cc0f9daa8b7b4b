import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { clamp } from '../../../model/range';
import type { Readout } from '../../../model/tuner/Needle';
import { IN_TUNE_CENTS } from '../../../model/tuner/SettleTimer';
import type { Live } from '../../../services/Live';

/** About five seconds of frames. */
const POINTS = 108;
const REACH_CENTS = 20;

const Strip = styled.View`
  height: 56px;
  margin: 4px 16px;
  border: 1px solid ${({ theme }) => theme.divider};
  border-radius: 4px;
`;

/** The last seconds of sound. It stands still in silence, so a note's drift can be read afterwards. */
export function PitchTrace({
  readout,
}: {
  readout: Live<Readout | null>;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [points, setPoints] = useState<(number | null)[]>([]);
  useEffect(
    () =>
      readout.subscribe(now => {
        const cents =
          now && now.state !== 'resting'
            ? clamp(now.cents, { min: 1 - REACH_CENTS, max: REACH_CENTS - 1 })
            : null;
        setPoints(last => [...last, cents].slice(-POINTS));
      }),
    [readout],
  );
  const line = points.map((cents, i) =>
    cents === null
      ? ''
      : `${Math.abs(cents - (points[i - 1] ?? Infinity)) < REACH_CENTS / 2 ? 'L' : 'M'}${POINTS - points.length + i} ${(-cents).toFixed(1)}`,
  );

  return (
    <Strip accessible role="img" aria-label={t('tuner.traceDescription')}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-REACH_CENTS} ${POINTS} ${2 * REACH_CENTS}`}
        preserveAspectRatio="none"
      >
        <Rect
          y={-IN_TUNE_CENTS}
          width={POINTS}
          height={2 * IN_TUNE_CENTS}
          fill={theme.panel}
        />
        <Path
          testID="trace"
          d={line.join('')}
          fill="none"
          stroke={theme.accent}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </Strip>
  );
}
