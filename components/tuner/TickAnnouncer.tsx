import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive, useService } from '../../hooks/services';
import { StringTuner } from '../../services/StringTuner';
import { ReadingAnnouncer, SpokenOnly } from './ReadingAnnouncer';

/** Tells a screen reader of each pluck, and of each tick as it lands. The banner stays silent when it returns. */
export const TickAnnouncer = memo(() => {
  const { t } = useTranslation();
  const tuner = useService(StringTuner);
  const tick = useLive(tuner.lastTick);
  const text = tick
    ? t(tick.finished ? 'advice.lastTickSpoken' : 'advice.tickSpoken', {
        string: tick.string + 1,
      })
    : '';
  return (
    <>
      <ReadingAnnouncer readout={tuner.readout} />
      <SpokenOnly testID="spoken" text={text} />
    </>
  );
});
