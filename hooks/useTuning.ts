import { useTranslation } from 'react-i18next';
import { bundledTuning } from '../content/tuningList';
import type { Language } from '../model/language';
import { transposeKey, type Key } from '../model/theory/spelling';
import {
  nearestTransposition,
  transpositionOf,
  type Tuning,
} from '../model/theory/tuning';
import { selectTuning } from '../slices/tuning';
import { useAppSelector } from './store';

export function usePlayingTuning(): Tuning {
  return useAppSelector(selectTuning);
}

/** The key that the open strings favour: A minor in temple natural. */
export function useHomeKey(): Key {
  return transposeKey(
    { tonic: 9, minor: true },
    nearestTransposition(usePlayingTuning()),
  );
}

/** Lessons keep temple natural's shapes. Where those do not suit the player's tuning, they sound in the one that it was copied from. */
export function useLessonTuning(): {
  midi: readonly number[];
  transposition: number;
  suits: boolean;
} {
  const own = usePlayingTuning();
  const suits = transpositionOf(own) !== null;
  const { midi } = suits ? own : bundledTuning(own.baseId);
  return { midi, transposition: nearestTransposition({ midi }), suits };
}

/** Says which tuning a screen is using. */
export function useTuningCaption(): string {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const name = usePlayingTuning().name[language];
  return t('music.tuning', { name });
}
