import { useTranslation } from 'react-i18next';
import type { Language } from '../model/language';
import { transposeKey, type Key } from '../model/theory/spelling';
import type { Tuning } from '../model/theory/tuning';
import { selectPlayingTuning, selectTuning } from '../slices/tuning';
import { useAppSelector } from './store';

export function usePlayingTuning(): Tuning {
  return useAppSelector(selectPlayingTuning);
}

/** The key that the open strings favour: A minor in temple natural. */
export function useHomeKey(): Key {
  return transposeKey({ tonic: 9, minor: true }, usePlayingTuning().offset);
}

/** Says which tuning a screen is using, and why if it is not the tuner's. */
export function useTuningCaption(): string {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const name = usePlayingTuning().name[language];
  const chosen = useAppSelector(selectTuning);
  return chosen.id === chosen.baseId
    ? t('music.tuning', { name })
    : t('music.tuningCopied', { name, own: chosen.name[language] });
}
