import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { SONGS } from '../../content/songs';
import { useLanguage } from '../../hooks/useNames';
import { useLessonTuning } from '../../hooks/useTuning';
import type { Destination, Task } from '../../model/lessons/lesson';
import {
  parseChord,
  transposeChord,
  type Chord,
} from '../../model/theory/chords';
import { Group, Heading, Panel } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Paragraph } from './Paragraph';

const Tasks = styled.View`
  gap: 16px;
`;

function OpenButton({ opens }: { opens: Destination }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { transposition } = useLessonTuning();

  /** Other screens name what sounds, so this keeps the lesson's shapes. */
  const sounding = (shape: string): Chord =>
    transposeChord(parseChord(shape), transposition);

  function label(): string {
    if (opens.screen === 'Drill') {
      return byId(DRILLS, opens.params.drillId).title[language];
    }
    return opens.screen === 'Song'
      ? byId(SONGS, opens.params.songId).title
      : t(`screens.${opens.screen}`);
  }

  function open(): void {
    switch (opens.screen) {
      case 'Tuner':
        return navigation
          .getParent()
          ?.navigate('tune', { screen: 'Tuner', pop: true });
      case 'Drill':
        return navigation.navigate('Drill', {
          ...opens.params,
          chords: opens.shapes?.split(' ').map(sounding),
        });
      case 'Song':
        return navigation.navigate('Song', {
          ...opens.params,
          transpose: transposition % 12,
        });
      case 'ShapeDrill':
      case 'Chords':
      case 'Drone':
        return navigation.navigate(opens.screen, sounding(opens.shape));
      case 'Scales':
        return navigation.navigate('Scales', {
          root: sounding(opens.shape).root,
          type: opens.type,
        });
      case 'Metronome':
      case 'Recorder':
        return navigation.navigate(opens.screen, opens.params);
      case 'Capo':
        return navigation.navigate('Capo', opens.params);
      case 'Simulation':
        return navigation.navigate('Simulation');
    }
  }

  return (
    <Button
      testID="exercise"
      icon="arrow-right"
      label={label()}
      onPress={open}
    />
  );
}

export function Exercise({ tasks }: { tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <Heading role="heading">{t('learn.exercise')}</Heading>
      <Tasks>
        {tasks.map(({ text, opens }, i) => (
          <Group key={i}>
            <Paragraph text={text} />
            {opens && <OpenButton opens={opens} />}
          </Group>
        ))}
      </Tasks>
    </Panel>
  );
}
