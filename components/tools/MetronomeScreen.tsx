import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useMetronome } from '../../hooks/useMetronome';
import {
  createTapTempo,
  subdivisionOf,
  subdivisionsOf,
} from '../../model/playback/metronome';
import { BEATS, METERS, METRONOME_RANGE } from '../../model/theory/meter';
import { Caption, Fill, Heading, Lettering, Row } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Choice } from '../../widgets/Choice';
import { NumberSlider } from '../../widgets/NumberSlider';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { Toggle } from '../../widgets/Toggle';
import type { ScreenProps } from '../routes';
import { BeatBlocks } from './BeatBlocks';

export function MetronomeScreen({
  route,
}: ScreenProps<'Metronome'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { beat, change, running, start, stop } = useMetronome(route.params);
  const { bpm, meter, accent } = beat;
  const subdivision = subdivisionOf(beat);
  const [tapTempo] = useState(createTapTempo);
  const tempoSize = Math.round(height / 6.5) - 16;

  return (
    <Screen
      foot={
        <Row>
          <Button
            rapid
            icon="gesture-tap"
            label={t('tools.tap')}
            aria-label={t('tools.tapTempo')}
            onPress={tap => change({ bpm: tapTempo(tap.timeStamp) ?? bpm })}
          />
          <Fill>
            <PlayButton
              main
              label={t('common.start')}
              playing={running}
              onPlay={start}
              onStop={stop}
            />
          </Fill>
        </Row>
      }
    >
      <BeatBlocks
        beats={BEATS[meter]}
        accent={accent}
        subdivision={subdivision}
      />
      <View>
        <View accessible testID="tempo">
          <Lettering $size={tempoSize} style={{ lineHeight: tempoSize }}>
            {bpm}
          </Lettering>
          <Heading $centred>{t('tools.bpm')}</Heading>
        </View>
        <NumberSlider
          bare
          label={t('music.tempo')}
          valueText={t('music.bpm', { bpm })}
          value={bpm}
          range={METRONOME_RANGE}
          onChange={next => change({ bpm: next })}
        />
      </View>
      <Choice
        label={t('music.meter')}
        options={METERS}
        value={meter}
        nameOf={String}
        onChange={next => change({ meter: next })}
      />
      <Choice
        label={t('tools.subdivision')}
        options={subdivisionsOf(meter)}
        value={subdivision}
        nameOf={String}
        onChange={next => change({ subdivision: next })}
      />
      {meter === '6/8' && <Caption>{t('tools.sixEight')}</Caption>}
      <Toggle
        label={t('tools.accent')}
        value={accent}
        onChange={next => change({ accent: next })}
      />
    </Screen>
  );
}
