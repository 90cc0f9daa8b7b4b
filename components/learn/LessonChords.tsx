import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '../../hooks/store';
import { usePlayback } from '../../hooks/usePlayback';
import { useLessonTuning } from '../../hooks/useTuning';
import { parseChordList } from '../../model/lessons/lesson';
import { chordPerformance } from '../../model/playback/performance';
import { spellInChord, transposeChord } from '../../model/theory/chords';
import { noteAt, stringNotes } from '../../model/theory/neck';
import { Caption, Headline, Wrap } from '../../Primitives';
import { ChordDiagram } from '../../widgets/ChordDiagram';
import { useNames } from '../../hooks/useNames';
import { naturalShapes } from '../../model/theory/grips';

const WIDEST = 200;

/** Lessons teach shapes, so in another tuning the shape stays and its sound is named. */
export function LessonChords({
  list,
  width: room,
}: {
  list: string;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { midi, transposition, suits } = useLessonTuning();
  const [chromatic] = useSetting('chromatic');
  const { play } = usePlayback();
  const shapes = parseChordList(list);
  const width = Math.min(
    WIDEST,
    shapes.length > 1 ? Math.floor(room / 2) - 4 : room,
  );
  return (
    <Wrap>
      {shapes.map(({ chord, number = 1 }, i) => {
        const fingering = naturalShapes(chord)[number - 1];
        const sounding = transposeChord(chord, transposition);
        const noteNames = fingering.frets.map((fret, course) =>
          names.note(spellInChord(noteAt(midi, { course, fret }), sounding)),
        );
        return (
          <View key={i} style={{ width }}>
            <Headline $centred>{names.chord(chord)}</Headline>
            <ChordDiagram
              name={names.chord(chord)}
              fingering={fingering}
              width={width}
              noteNames={chromatic ? noteNames : undefined}
              checkAs={suits ? chord : undefined}
              onPlay={() =>
                play(chordPerformance(stringNotes(midi, fingering.frets)))
              }
            />
            {sounding.root !== chord.root && (
              <Caption $centred>
                {t('learn.soundsAs', { chord: names.chord(sounding) })}
              </Caption>
            )}
          </View>
        );
      })}
    </Wrap>
  );
}
