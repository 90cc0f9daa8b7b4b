import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePlayback, usePreparedNotes } from '../../hooks/usePlayback';
import { usePlayingTuning } from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import type { Chord } from '../../model/theory/chords';
import { Body, Group, Row, Title } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { ChordDiagram } from '../../widgets/ChordDiagram';
import { useNames } from '../../hooks/useNames';
import { useSize } from '../../hooks/useSize';
import { gripsOf } from '../../model/theory/grips';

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
  const grips = gripsOf(chord, tuning);
  usePreparedNotes(grips.flatMap(grip => grip.notes));

  return (
    <Block>
      <Title>{name}</Title>
      {grips.length === 0 && (
        <Body $centred>{t('music.noGrip', { chord: name })}</Body>
      )}
      <Shapes onLayout={onLayout}>
        {size &&
          grips.map((grip, shape) => (
            <Group key={shape}>
              <ChordDiagram
                name={name}
                fingering={grip}
                width={Math.min(190, (size.width - 16) / 3)}
                onPlay={() => play(chordPerformance(grip.notes))}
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
