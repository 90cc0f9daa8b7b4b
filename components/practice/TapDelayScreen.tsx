import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/store';
import { usePlayback } from '../../hooks/usePlayback';
import { StrokeLog } from '../../model/drills/StrokeLog';
import { TAP_ALONG, measureDelayMs } from '../../model/drills/tapDelay';
import { fixedPerformance } from '../../model/playback/performance';
import { clickBar } from '../../model/playback/rhythm';
import { sequence } from '../../model/range';
import { Caption, Headline } from '../../Primitives';
import { MessageBox } from '../../widgets/MessageBox';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { TapPad } from './TapPad';

export function TapDelayScreen(): ReactElement {
  const { t } = useTranslation();
  const [delayMs, setDelayMs] = useSetting('tapDelayMs');
  const { playing, play, stop } = usePlayback();
  const [log] = useState(() => new StrokeLog());
  const [outcome, setOutcome] = useState<'kept' | 'uneven' | null>(null);

  function conclude(): void {
    const measured = measureDelayMs(
      log.seconds().map(seconds => 1000 * seconds),
    );
    setDelayMs(measured ?? delayMs);
    setOutcome(measured === null ? 'uneven' : 'kept');
  }

  function start(): void {
    const { bars, beats, bpm } = TAP_ALONG;
    log.clear();
    setOutcome(null);
    play(
      fixedPerformance(
        sequence(bars).flatMap(bar => clickBar(bar, beats, bpm)),
      ),
      finished => finished && conclude(),
    );
  }

  return (
    <Screen
      foot={
        <PlayButton
          main
          label={t('common.start')}
          playing={playing}
          onPlay={start}
          onStop={stop}
        />
      }
    >
      <Headline $centred>
        {t('practice.delay.current', { ms: delayMs })}
      </Headline>
      {outcome ? (
        <MessageBox
          tone={outcome === 'kept' ? 'good' : 'waiting'}
          title={t(`practice.delay.${outcome}`)}
        />
      ) : (
        <Caption $centred>{t('practice.delay.about')}</Caption>
      )}
      <TapPad log={log} />
    </Screen>
  );
}
