import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { SONGS } from '../../content/songs';
import { usePlayingTuning } from '../../contexts/useTuning';
import type { Localised } from '../../model/language';
import type { Destination } from '../../model/lessons/lesson';
import { parseChord, transposeChord } from '../../model/theory/chords';
import { Body, Heading, Panel } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { useLanguage } from '../../widgets/useNames';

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
  const { offset } = usePlayingTuning();

  function link(): { label: string; params?: object } {
    switch (opens.screen) {
      case 'Drill':
        return {
          label: byId(DRILLS, opens.params.drillId).title[language],
          params: opens.params,
        };
      case 'Song':
        return {
          label: byId(SONGS, opens.params.songId).title,
          params: opens.params,
        };
      case 'ShapeDrill':
        return {
          label: t('screens.ShapeDrill'),
          params: transposeChord(parseChord(opens.shape), offset),
        };
      default:
        return { label: t(`screens.${opens.screen}`) };
    }
  }

  const { label, params } = link();
  return (
    <Panel>
      <Heading role="heading">{t('learn.exercise')}</Heading>
      <Body>{text[language]}</Body>
      <Button
        testID="exercise"
        icon="arrow-right"
        label={label}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(opens.screen, params))
        }
      />
    </Panel>
  );
}
