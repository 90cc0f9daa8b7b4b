import type { Localised } from '../model/language';
import { useLanguage, useNames } from './useNames';

/** A lesson's wording in the player's language and notation. */
export function useProse(): (text: Localised) => string {
  const language = useLanguage();
  const names = useNames();
  return text => names.prose(text[language]);
}
