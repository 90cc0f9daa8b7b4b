import { use, useMemo } from 'react';
import { I18nContext } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { noteNames, type NoteNames } from '../formatters/notes';
import type { Language } from '../model/language';

// Each language has a translator of its own, so these need none of useTranslation's costly set-up.

/** Names of notes, chords and keys in the player's notation and language. */
export function useNames(): NoteNames {
  const { t } = use(I18nContext).i18n;
  const { notation } = useTheme();
  return useMemo(() => noteNames(t, notation), [t, notation]);
}

export function useLanguage(): Language {
  return use(I18nContext).i18n.language as Language;
}
