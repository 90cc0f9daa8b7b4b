import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { sequence } from '../../model/range';
import { keyAtHour, tonicOf, type CircleKey } from '../../model/theory/fifths';
import { DrawingLabel } from '../../widgets/DrawingLabel';
import { placeOnRing, pointOnRing } from './ring';

/** Radii, as shares of the size: the minor keys lie inside the major. */
const [HUB, BETWEEN, RIM] = [0.15, 0.345, 0.495];

const Disc = styled.View`
  align-self: center;
  margin: auto 0;
  pointer-events: box-only;
`;

interface Props {
  size: number;
  chosen: CircleKey;
  onChoose(key: CircleKey): void;
}

/** One surface, so that every point of it answers. The related keys' buttons reach the same keys without it. */
export function FifthsCircle({ size, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const names = useNames();
  const { sharps } = chosen;
  const at = (hour: number, radius: number): [number, number] =>
    pointOnRing(size, hour, radius);

  function sector(hours: number, inner: number, outer: number): string {
    const [from, to] = [sharps - hours / 2, sharps + hours / 2];
    const arc = (radius: number): string =>
      `A${radius * size} ${radius * size} 0 0`;
    return `M${at(from, inner)}L${at(from, outer)}${arc(outer)} 1 ${at(to, outer)}L${at(to, inner)}${arc(inner)} 0 ${at(from, inner)}`;
  }

  function choose({ nativeEvent }: GestureResponderEvent): void {
    const { locationX, locationY } = nativeEvent;
    const { hour, radius } = placeOnRing(size, locationX, locationY);
    if (radius >= HUB && radius <= 0.5) {
      onChoose(keyAtHour(hour, radius < BETWEEN));
    }
  }

  function label(key: CircleKey): ReactElement {
    const text = names.note(tonicOf(key)) + (key.minor ? 'm' : '');
    const isChosen = key.sharps === sharps && key.minor === chosen.minor;
    return (
      <DrawingLabel
        key={text}
        at={at(key.sharps, key.minor ? 0.27 : 0.42)}
        size={size / (key.minor ? Math.max(21, 5.4 * text.length) : 16)}
        tone={isChosen ? 'page' : 'text'}
        text={text}
      />
    );
  }

  return (
    <Disc
      accessible
      role="img"
      aria-label={t('screens.Fifths')}
      testID="circle"
      onStartShouldSetResponder={() => true}
      onResponderRelease={choose}
    >
      <Svg width={size} height={size}>
        <Path d={sector(3, HUB, RIM)} fill={theme.panel} />
        <Path
          d={chosen.minor ? sector(1, HUB, BETWEEN) : sector(1, BETWEEN, RIM)}
          fill={theme.accent}
        />
        <Path
          d={sequence(12)
            .map(hour => `M${at(hour + 0.5, HUB)}L${at(hour + 0.5, RIM)}`)
            .join('')}
          stroke={theme.outline}
        />
        {[HUB, BETWEEN, RIM].map(radius => (
          <Circle
            key={radius}
            cx={size / 2}
            cy={size / 2}
            r={radius * size}
            fill="none"
            stroke={theme.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {sequence(24).map(i => label(keyAtHour(i, i >= 12)))}
      <DrawingLabel
        at={at(0, 0)}
        size={size / 11}
        text={sharps === 0 ? '♮' : Math.abs(sharps) + (sharps > 0 ? '♯' : '♭')}
      />
    </Disc>
  );
}
