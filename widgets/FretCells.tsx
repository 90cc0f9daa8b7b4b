import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describePosition } from '../formatters/fingering';
import { positionsWithin, type Position } from '../model/theory/neck';
import type { BoardLayout } from './boardLayout';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({ cell: { position: 'absolute' } });

interface Props {
  layout: BoardLayout;
  onPress(position: Position): void;
}

/** A button over each place on a fretboard. They are many, so they follow the drawing's first paint, and both props must keep their identity. */
export const FretCells = memo(({ layout, onPress }: Props) => {
  const { t } = useTranslation();
  const { gap, rowHeight, fretCount, firstFret, xOf, yOf } = layout;
  const painted = useDeferredValue(true, false);
  return (
    painted && (
      <View style={StyleSheet.absoluteFill}>
        {positionsWithin(fretCount, firstFret).map(({ course, fret }) => (
          <Touchable
            key={`${course} ${fret}`}
            rapid
            testID="fret"
            aria-label={describePosition({ course, fret }, t)}
            style={[
              styles.cell,
              {
                left: xOf(course) - gap / 2,
                top: yOf(fret) - rowHeight / 2,
                width: gap,
                height: rowHeight,
              },
            ]}
            onPress={() => onPress({ course, fret })}
          />
        ))}
      </View>
    )
  );
});
