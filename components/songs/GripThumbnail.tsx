import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sequence } from '../../model/range';
import { COURSES, MUTED, type Fingering } from '../../model/theory/neck';
import { gripBoard } from '../../widgets/marks';

const WIDTH = 62;
const HEIGHT = 58;
const GAP = 10;
const NUT = 10;
const FRET = 9;

const styles = StyleSheet.create({
  fret: {
    position: 'absolute',
    top: NUT - 2,
    left: -10,
    width: 16,
    textAlign: 'right',
    fontSize: 11,
    fontVariant: ['lining-nums'],
  },
});

/** A diagram small enough for five to sit side by side: no finger numbers, and two paths in all. */
export function GripThumbnail({
  fingering,
}: {
  fingering: Fingering;
}): ReactElement {
  const theme = useTheme();
  const { frets, barre } = fingering;
  const { firstFret, fretCount } = gripBoard(fingering);
  const xOf = (course: number): number =>
    WIDTH / 2 + (theme.leftHanded ? 1 : -1) * (course - 2) * GAP;
  const yOf = (fret: number): number => NUT + (fret - firstFret + 0.5) * FRET;
  const across = (y: number): string => `M${xOf(0)} ${y}H${xOf(4)}`;
  const lines = [
    ...sequence(fretCount + 1).map(row => across(NUT + row * FRET)),
    firstFret === 1 ? across(NUT - 1) + across(NUT - 0.5) : '',
    ...COURSES.map(course => `M${xOf(course)} ${NUT}v${fretCount * FRET}`),
    ...frets.map((fret, course) =>
      fret === MUTED ? `M${xOf(course) - 3} 1l6 6m0 -6l-6 6` : '',
    ),
    ...frets.map((fret, course) =>
      fret === 0 ? `M${xOf(course)} 1.5a2.5 2.5 0 1 0 0.01 0` : '',
    ),
  ];
  const fingers = [
    ...frets.map((fret, course) =>
      fret > 0 ? `M${xOf(course)} ${yOf(fret)}h0.01` : '',
    ),
    barre
      ? `M${xOf(barre.fromCourse - 1)} ${yOf(barre.fret)}H${xOf(barre.toCourse - 1)}`
      : '',
  ];
  return (
    <View>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={lines.join('')} stroke={theme.dim} fill="none" />
        <Path
          d={`M0 0${fingers.join('')}`}
          stroke={theme.accent}
          strokeWidth={FRET}
          strokeLinecap="round"
        />
      </Svg>
      {firstFret > 1 && (
        <Text
          allowFontScaling={false}
          style={[styles.fret, { color: theme.text }]}
        >
          {firstFret}
        </Text>
      )}
    </View>
  );
}
