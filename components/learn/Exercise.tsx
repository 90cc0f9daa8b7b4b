import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { SONGS } from '../../content/songs';
import { useSetting } from '../../hooks/store';
import { useLessonTuning } from '../../hooks/useTuning';
import type { Localised } from '../../model/language';
import type { Destination } from '../../model/lessons/lesson';
import { parseChord, transposeChord } from '../../model/theory/chords';
import { Body, Heading, Panel } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { useLanguage } from '../../hooks/useNames';

export function Exercise({
  text,
  opens,
}: {
  text: Localised;
  opens: Destination;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [metronome, setMetronome] = useSetting('metronome');
  const { transposition } = useLessonTuning();

  function label(): string {
    if (opens.screen === 'Drill') {
      return byId(DRILLS, opens.params.drillId).title[language];
    }
    return opens.screen === 'Song'
      ? byId(SONGS, opens.params.songId).title
      : t(`screens.${opens.screen}`);
  }

  /** Other screens name what sounds, so the tuning's transposition keeps the lesson's shapes. */
  function open(): void {
    switch (opens.screen) {
      case 'Drill':
        return navigation.navigate('Drill', opens.params);
      case 'Song':
        return navigation.navigate('Song', {
          ...opens.params,
          transpose: transposition % 12,
        });
      case 'ShapeDrill':
      case 'Drone':
        return navigation.navigate(
          opens.screen,
          transposeChord(parseChord(opens.shape), transposition),
        );
      case 'Metronome':
        setMetronome({ ...metronome, bpm: opens.bpm, meter: opens.meter });
        return navigation.navigate('Metronome');
      default:
        return navigation.navigate(opens.screen);
    }
  }

  return (
    <Panel>
      <Heading role="heading">{t('learn.exercise')}</Heading>
      <Body>{text[language]}</Body>
      <Button
        testID="exercise"
        icon="arrow-right"
        label={label()}
        onPress={open}
      />
    </Panel>
  );
}
