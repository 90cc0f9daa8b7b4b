import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../../hooks/usePlayback';
import type { Performance } from '../../../model/playback/performance';
import { Button } from '../../../widgets/Button';
import { useLatest } from '../../../hooks/useLatest';

/** Plays a question once as it appears, and again on request. */
export function HearAgain({ sound }: { sound: Performance }): ReactElement {
  const { t } = useTranslation();
  const { play } = usePlayback();
  const latest = useLatest(sound);
  useEffect(() => {
    const pause = setTimeout(() => play(latest()), 200);
    return () => clearTimeout(pause);
  }, [play, latest]);
  return (
    <Button
      icon="volume-high"
      label={t('practice.hearAgain')}
      onPress={() => play(sound)}
    />
  );
}
