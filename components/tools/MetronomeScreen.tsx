import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/store';
import { useCue, usePlayback } from '../../hooks/usePlayback';
import {
  createTapTempo,
  metronomePerformance,
} from '../../model/playback/metronome';
import {
  BEATS,
  METERS,
  METRONOME_RANGE,
  type Meter,
} from '../../model/theory/meter';
import { Caption } from '../../Primitives';
import { BeatLights } from '../../widgets/BeatLights';
import { Button } from '../../widgets/Button';
import { Choice } from '../../widgets/Choice';
import { NumberSlider } from '../../widgets/NumberSlider';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { Toggle } from '../../widgets/Toggle';
import { useLatest } from '../../hooks/useLatest';

function Beat({
  meter,
  playing,
}: {
  meter: Meter;
  playing: boolean;
}): ReactElement {
  return <BeatLights beats={BEATS[meter]} beat={useCue(playing, 'beat')} />;
}

export function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, setSettings] = useSetting('metronome');
  const { bpm, meter, accent } = settings;
  const change = (changed: Partial<typeof settings>): void =>
    setSettings({ ...settings, ...changed });
  const [tapTempo] = useState(createTapTempo);
  const current = useLatest(settings);
  const { playing, play, stop } = usePlayback();

  return (
    <Screen
      foot={
        <PlayButton
          label={t('common.start')}
          playing={playing}
          onPlay={() => play(metronomePerformance(current))}
          onStop={stop}
        />
      }
    >
      <Beat meter={meter} playing={playing} />
      <NumberSlider
        label={t('music.tempo')}
        valueText={t('music.bpm', { bpm })}
        value={bpm}
        range={METRONOME_RANGE}
        onChange={next => change({ bpm: next })}
      />
      <Button
        icon="gesture-tap"
        label={t('tools.tapTempo')}
        onPress={() => change({ bpm: tapTempo(Date.now()) ?? bpm })}
      />
      <Choice
        label={t('music.meter')}
        options={METERS}
        value={meter}
        nameOf={String}
        onChange={next => change({ meter: next })}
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
