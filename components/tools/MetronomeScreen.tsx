import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCue, usePlayback } from '../../contexts/usePlayback';
import {
  METRONOME_RANGE,
  createTapTempo,
  metronomePerformance,
} from '../../model/playback/metronome';
import { BEATS, METERS, type Meter } from '../../model/playback/rhythm';
import { Caption } from '../../Primitives';
import { BeatLights } from '../../widgets/BeatLights';
import { Button } from '../../widgets/Button';
import { Choice } from '../../widgets/Choice';
import { NumberSlider } from '../../widgets/NumberSlider';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { Toggle } from '../../widgets/Toggle';
import { useLatest } from '../../widgets/useLatest';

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
  const [bpm, setBpm] = useState(90);
  const [meter, setMeter] = useState<Meter>('2/4');
  const [accent, setAccent] = useState(true);
  const [tapTempo] = useState(createTapTempo);
  const current = useLatest({ bpm, meter, accent });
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
        onChange={setBpm}
      />
      <Button
        icon="gesture-tap"
        label={t('tools.tapTempo')}
        onPress={() => setBpm(tapTempo(Date.now()) ?? bpm)}
      />
      <Choice
        label={t('music.meter')}
        options={METERS}
        value={meter}
        nameOf={String}
        onChange={setMeter}
      />
      {meter === '6/8' && <Caption>{t('tools.sixEight')}</Caption>}
      <Toggle label={t('tools.accent')} value={accent} onChange={setAccent} />
    </Screen>
  );
}
