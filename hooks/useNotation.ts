import type { Notation } from '../model/records/settings';
import { useSetting } from './store';
import { useLanguage } from './useNames';

/** The player's choice of note names or, until there is one, what their language usually has. */
export function useNotation(): [Notation, (notation: Notation) => void] {
  const [chosen, choose] = useSetting('notation');
  const usual = useLanguage() === 'es' ? 'solfege' : 'letter';
  return [chosen ?? usual, choose];
}
