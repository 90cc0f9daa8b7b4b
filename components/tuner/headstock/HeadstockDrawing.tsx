import { memo, type ReactElement } from 'react';
import Svg, { Path, type SvgProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../../model/range';
import { STRING_COUNT, gaugeOf } from '../../../model/theory/tuning';
import { Overlay } from '../../../Primitives';
import { DrawingLabel } from '../../../widgets/DrawingLabel';
import { CHAKANA } from '../../../widgets/Motif';
import {
  SHAFT_LENGTH,
  type HeadstockGeometry,
  type PegPlace,
} from './geometry';

function halfOutline(
  {
    height,
    crownY,
    shoulderY,
    waistY,
    nutY,
    shoulder,
    waist,
    neck,
  }: HeadstockGeometry,
  side: number,
): string {
  const at = (across: number, y: number): string => `${side * across} ${y}`;
  const rise = shoulderY - crownY;
  const bend = (nutY + waistY) / 2;
  return [
    `M${at(neck, Math.max(height, nutY))}V${nutY}`,
    `C${at(neck, bend)} ${at(waist, bend + 4)} ${at(waist, waistY)}`,
    `L${at(shoulder, shoulderY - 0.3 * rise)}`,
    `Q${at(0.72 * shoulder, shoulderY)} ${at(0.52 * shoulder, shoulderY - 0.45 * rise)}`,
    `Q${at(0.3 * shoulder, crownY)} ${at(0, crownY)}`,
  ].join('');
}

interface Props {
  head: HeadstockGeometry;
  midi: readonly number[];
}

function Layer({
  head: { width, height },
  ...props
}: Pick<Props, 'head'> & SvgProps): ReactElement {
  return (
    <Overlay aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} 0 ${width} ${height}`}
        fill="none"
        strokeWidth={2}
        strokeLinejoin="round"
        {...props}
      />
    </Overlay>
  );
}

/** Every string from the nut to its numbered post, or the selected one alone, lit. */
export function Strings({
  head,
  midi,
  selected,
}: Props & { selected?: number }): ReactElement {
  const theme = useTheme();
  const { width, height, scale, nutY, postRadius: r, pegs } = head;
  const lit = selected !== undefined;
  const strings = lit ? [selected] : sequence(STRING_COUNT);
  const thick = strings.filter(string => gaugeOf(midi, string) === 'thick');
  const each = (some: number[], draw: (peg: PegPlace) => string): string =>
    some.map(string => draw(pegs[string])).join('');
  const run = ({ side, atNut, post, y }: PegPlace): string =>
    `M${side * atNut} ${Math.max(height, nutY)}V${nutY}L${side * (post - r)} ${y}`;

  return (
    <>
      <Layer head={head} stroke={lit ? theme.text : theme.outline}>
        <Path d={each(strings, run)} strokeWidth={lit ? 2.5 : 1} />
        {thick.length > 0 && (
          <Path d={each(thick, run)} strokeWidth={lit ? 4 : 2.2} />
        )}
        <Path
          d={each(
            strings,
            ({ side, post, y }) =>
              `M${side * post - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0`,
          )}
          fill={lit ? theme.text : theme.page}
          strokeWidth={1.5}
        />
        <Path
          d={each(
            strings,
            ({ side, edge, y }) =>
              `M${side * (edge + 1)} ${y}h${side * SHAFT_LENGTH}`,
          )}
          stroke={lit ? theme.accent : theme.outline}
          strokeWidth={5 * scale}
        />
      </Layer>
      {strings.map(string => (
        <DrawingLabel
          key={string}
          at={[
            width / 2 + pegs[string].side * pegs[string].post,
            pegs[string].y,
          ]}
          size={1.25 * r}
          tone={lit ? 'page' : 'dim'}
          text={string + 1}
        />
      ))}
    </>
  );
}

/** The inlay fills while all ten strings are in tune. */
export const HeadstockDrawing = memo(
  ({ head, midi, allInTune }: Props & { allInTune: boolean }) => {
    const theme = useTheme();
    const { scale, nutY, neck, inlayY } = head;
    const nut = `M${-neck} ${nutY}h${2 * neck}m0 ${5 * scale}h${-2 * neck}`;
    return (
      <>
        <Layer head={head} stroke={theme.accent}>
          <Path d={halfOutline(head, 1) + halfOutline(head, -1) + nut} />
          <Path
            d={CHAKANA}
            transform={`translate(0 ${inlayY}) scale(${1.4 * scale})`}
            stroke={allInTune ? theme.good : theme.accent}
            fill={allInTune ? theme.good : 'none'}
            strokeWidth={1.2}
          />
        </Layer>
        <Strings head={head} midi={midi} />
      </>
    );
  },
);
