import { bundledTuning } from '../content/tuningList';
import type { OpenStrings } from '../model/hearing/hearing';
import { RECORD_TYPES, type RecordName, type Records } from '../model/records';

function stored<Name extends RecordName>(name: Name): Records[Name] {
  const text = localStorage.getItem(`clavija.${name}.v1`);
  return RECORD_TYPES[name].read(JSON.parse(text ?? 'null')).value;
}

/** The tuning and A4 that the app last saved. */
export function storedTuning(): OpenStrings {
  const { tuningId, a4Hz } = stored('settings');
  const own = stored('customTunings').find(({ id }) => id === tuningId);
  return { midi: (own ?? bundledTuning(tuningId)).midi, a4Hz };
}
