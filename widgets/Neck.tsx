import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNames } from '../hooks/useNames';
import { useSize } from '../hooks/useSize';
import type { Strings } from '../model/theory/tuning';
import { fitBoard, NAMES_HEIGHT } from './boardLayout';
import { Fretboard, type BoardContent } from './Fretboard';

/** A neck whose rows would be lower than this makes its page scroll. */
export const LOWEST_ROW = 34;

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  // Out of the flow, or the board would prop its space open when the space should shrink.
  board: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
  },
});

interface Props extends BoardContent {
  tuning: Strings;
  firstFret?: number;
  fretCount: number;
}

/** The full-size fretboard of the drills and tools. It grows into the page's spare room. */
export function Neck({ tuning, firstFret = 1, ...board }: Props): ReactElement {
  const names = useNames();
  const [size, measured] = useSize();
  const minHeight = (board.fretCount + 1) * LOWEST_ROW + NAMES_HEIGHT;
  return (
    <View style={[styles.space, { minHeight }]} {...measured}>
      {size && (
        <View style={styles.board}>
          <Fretboard
            {...board}
            {...fitBoard(size, board.fretCount)}
            firstFret={firstFret}
            openNotes={names.openCourses(tuning)}
          />
        </View>
      )}
    </View>
  );
}
