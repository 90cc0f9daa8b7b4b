import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { fingeringsOf } from '../../content/chordBook';
import { usePlayback, usePreparedNotes } from '../../hooks/usePlayback';
import { usePlayingTuning } from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import type { Chord } from '../../model/theory/chords';
import { stringNotes } from '../../model/theory/neck';
import { Group, Row, Title } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { ChordDiagram } from '../../widgets/ChordDiagram';
import { useNames } from '../../hooks/useNames';
import { useSize } from '../../hooks/useSize';

const Block = styled.View`
  padding: 8px 16px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.divider};
`;

const Shapes = styled(Row)`
  justify-content: center;
  margin-top: 4px;
`;

export function ChordShapes({ chord }: { chord: Chord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useNames().chord(chord);
  const tuning = usePlayingTuning();
  const { play } = usePlayback();
  const [size, onLayout] = useSize();
  const fingerings = fingeringsOf(chord, tuning.offset);
  const voicings = fingerings.map(({ frets }) =>
    stringNotes(tuning.midi, frets),
  );
  usePreparedNotes(voicings.flat());

  return (
    <Block>
      <Title>{name}</Title>

      <Shapes onLayout={onLayout}>
        {size &&
          fingerings.map((fingering, shape) => (
            <Group key={shape}>
              <ChordDiagram
                name={name}
                fingering={fingering}
                width={Math.min(190, (size.width - 16) / 3)}
                onPlay={() => play(chordPerformance(voicings[shape]))}
              />
              <Button
                compact
                label={t('chords.fingers')}
                aria-label={t('chords.fingersOf', { shape: shape + 1 })}
                onPress={() =>
                  navigation.navigate('Fingering', { ...chord, shape })
                }
              />
            </Group>
          ))}
      </Shapes>
    </Block>
  );
}
