import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { noteNames, type NoteNames } from '../formatters/notes';
import type { Language } from '../model/language';

/** Names of notes, chords and keys in the player's notation and language. */
export function useNames(): NoteNames {
  const { t } = useTranslation();
  const { notation } = useTheme();
  return useMemo(() => noteNames(t, notation), [t, notation]);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
