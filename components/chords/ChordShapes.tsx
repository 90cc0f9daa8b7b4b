import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayback, usePreparedNotes } from '../../hooks/usePlayback';
import { useSize } from '../../hooks/useSize';
import { chordPerformance } from '../../model/playback/performance';
import type { Grip } from '../../model/theory/grips';
import { Body } from '../../Primitives';
import { ChordDiagram } from '../../widgets/ChordDiagram';

/** The chosen diagram's width, against each of the others'. */
const ENLARGEMENT = 1.8;
const MARGIN = 8;
const LEAST_HEIGHT = 170;

const styles = StyleSheet.create({
  shapes: {
    flex: 1,
    minHeight: LEAST_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginHorizontal: MARGIN,
  },
});

interface Props {
  name: string;
  grips: Grip[];
  chosen: number;
  onChoose(shape: number): void;
}

/** A chord's diagrams side by side. A tap plays one and makes it the large one. */
export function ChordShapes({
  name,
  grips,
  chosen,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { play } = usePlayback();
  const [size, measured] = useSize();
  usePreparedNotes(grips.flatMap(grip => grip.notes));
  const shares = grips.length - 1 + ENLARGEMENT;

  return (
    <View style={styles.shapes} {...measured}>
      {grips.length === 0 && (
        <Body $centred>
          {t('music.noGrip', { chord: name })} {t('chords.tryAnother')}
        </Body>
      )}
      {size &&
        grips.map((grip, shape) => (
          <ChordDiagram
            key={shape}
            name={name}
            fingering={grip}
            width={(size.width * (shape === chosen ? ENLARGEMENT : 1)) / shares}
            height={
              shape === chosen
                ? size.height
                : size.height / Math.sqrt(ENLARGEMENT)
            }
            onPlay={() => {
              onChoose(shape);
              play(chordPerformance(grip.notes));
            }}
          />
        ))}
    </View>
  );
}
