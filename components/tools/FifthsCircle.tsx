import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';
import { relativeKey } from '../../model/theory/keys';
import { pitchOf, spellTonic } from '../../model/theory/spelling';
import { TOUCH_SIZE } from '../../Primitives';
import { DrawingLabel } from '../../widgets/DrawingLabel';
import { Touchable } from '../../widgets/Touchable';
import { useNames } from '../../hooks/useNames';

const CENTRE = 144;
const RINGS = [46, 102, 143];
const WEDGE_LENGTH = 72;

const Disc = styled.View`
  align-self: center;
`;

const Wedge = styled(Touchable)`
  position: absolute;
  width: ${TOUCH_SIZE}px;
  height: ${WEDGE_LENGTH}px;
`;

/** `place` counts fifths clockwise from C at the top. */
function pointAt(place: number, radius: number): [number, number] {
  const angle = (place * Math.PI) / 6;
  return [CENTRE + radius * Math.sin(angle), CENTRE - radius * Math.cos(angle)];
}

function sector(from: number, to: number): string {
  const [inner, , outer] = RINGS;
  return `M${pointAt(from, inner)}L${pointAt(from, outer)}A${outer} ${outer} 0 0 1 ${pointAt(to, outer)}L${pointAt(to, inner)}A${inner} ${inner} 0 0 0 ${pointAt(from, inner)}`;
}

export function FifthsCircle({
  chosen,
  onChoose,
}: {
  chosen: number;
  onChoose(place: number): void;
}): ReactElement {
  const theme = useTheme();
  const names = useNames();
  const spokes = sequence(12).map(
    place =>
      `M${pointAt(place + 0.5, RINGS[0])}L${pointAt(place + 0.5, RINGS[2])}`,
  );
  return (
    <Disc role="radiogroup">
      <Svg width={2 * CENTRE} height={2 * CENTRE}>
        <Path d={sector(chosen - 1.5, chosen + 1.5)} fill={theme.panel} />
        <Path d={sector(chosen - 0.5, chosen + 0.5)} fill={theme.accent} />
        <Path d={spokes.join('')} stroke={theme.outline} />
        {RINGS.map(radius => (
          <Circle
            key={radius}
            cx={CENTRE}
            cy={CENTRE}
            r={radius}
            fill="none"
            stroke={theme.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {sequence(12).map(place => {
        const major = { tonic: pitchOf(place), minor: false };
        const minor = relativeKey(major);
        const tone = place === chosen ? 'page' : 'text';
        const [x, y] = pointAt(place, RINGS[2] - WEDGE_LENGTH / 2);
        return (
          <Fragment key={place}>
            <DrawingLabel
              at={pointAt(place, 122)}
              size={theme.notation === 'letter' ? 20 : 17}
              tone={tone}
              text={names.note(spellTonic(major))}
            />
            <DrawingLabel
              at={pointAt(place, 80)}
              size={theme.notation === 'letter' ? 14 : 11}
              tone={tone}
              text={names.chord({ root: minor.tonic, type: 'm' }, minor)}
            />
            <Wedge
              role="radio"
              aria-checked={place === chosen}
              aria-label={`${names.key(major)}, ${names.key(minor)}`}
              style={{
                left: x - TOUCH_SIZE / 2,
                top: y - WEDGE_LENGTH / 2,
                transform: [{ rotate: `${30 * place}deg` }],
              }}
              onPress={() => onChoose(place)}
            />
          </Fragment>
        );
      })}
    </Disc>
  );
}
