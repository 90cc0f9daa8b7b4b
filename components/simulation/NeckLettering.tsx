import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useTuningCaption } from '../../hooks/useTuning';
import { sequence } from '../../model/range';
import type { NeckLayout } from '../../model/simulation/layout';
import { COURSES } from '../../model/theory/neck';
import { DrawingLabel } from '../../widgets/DrawingLabel';
import { bodyOf } from './body';

const FINGER_SIZE = 36;
const HINT_LINE = 19;

const styles = StyleSheet.create({
  hint: { position: 'absolute', fontSize: 15, lineHeight: HINT_LINE },
  hintAtLeft: { left: 12 },
  hintAtRight: { right: 12, textAlign: 'right' },
  finger: {
    position: 'absolute',
    width: FINGER_SIZE,
    height: FINGER_SIZE,
    margin: -FINGER_SIZE / 2,
    borderRadius: FINGER_SIZE / 2,
  },
});

interface Props {
  layout: NeckLayout;
  mirrored: boolean;
  frets: number[];
  /** What each course sounds now. */
  noteNames: string[];
}

/** The hints, the frets' numbers, and each course's note: at its finger, or else at the head. */
export function NeckLettering({
  layout,
  mirrored,
  frets,
  noteNames,
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const tuningCaption = useTuningCaption();
  const { width, height, top, bottom, wireX, courseY } = layout;
  const { firstFret, fretCount } = layout;
  const upright = height > width;
  const across = (x: number): number => (mirrored ? width - x : x);
  const inView = sequence(fretCount, firstFret);
  const fretX = (fret: number): number =>
    across((wireX[fret - firstFret] + wireX[fret - firstFret + 1]) / 2);
  const pressed = COURSES.filter(course => inView.includes(frets[course]));
  const hint = (text: string, place: TextStyle): ReactElement => (
    <Text
      allowFontScaling={false}
      numberOfLines={Math.floor((top - 20) / HINT_LINE)}
      style={[
        styles.hint,
        mirrored ? styles.hintAtRight : styles.hintAtLeft,
        { ...place, width: wireX[fretCount] - 28, color: theme.dim },
      ]}
    >
      {text}
    </Text>
  );

  return (
    <>
      {upright ? (
        <>
          {hint(t('tools.simulation.hint'), { bottom: height - top + 22 })}
          {hint(tuningCaption, { top: bottom + 18 })}
        </>
      ) : (
        hint(`${t('tools.simulation.hint')} ${tuningCaption}`, { top: 2 })
      )}
      {(['strum', 'here'] as const).map((word, line) => (
        <DrawingLabel
          key={word}
          at={[
            across(bodyOf(layout).holeX),
            (courseY[3 - line] + courseY[2 - line]) / 2,
          ]}
          text={t(`tools.simulation.${word}`)}
          size={width < 360 ? 13 : 15}
          tone="accent"
        />
      ))}
      {inView.map(fret => (
        <DrawingLabel
          key={fret}
          at={[fretX(fret), top - 11]}
          text={fret}
          size={14}
          tone="dim"
        />
      ))}
      {pressed.map(course => (
        <View
          key={course}
          style={[
            styles.finger,
            {
              left: fretX(frets[course]),
              top: courseY[course],
              backgroundColor: theme.accent,
            },
          ]}
        />
      ))}
      {COURSES.map(course => {
        const atFinger = pressed.includes(course);
        const x = atFinger ? fretX(frets[course]) : across(wireX[0] / 2 - 2);
        return (
          <DrawingLabel
            key={course}
            at={[x, courseY[course]]}
            text={noteNames[course]}
            size={noteNames[course].length > 2 ? 14 : 17}
            tone={atFinger ? 'page' : 'text'}
          />
        );
      })}
    </>
  );
}
