import type { Localised } from '../model/language';
import type { CustomTuning } from '../model/records/tuner';
import type { Instrument, Tuning } from '../model/theory/tuning';
import data from './tunings.json';

export const TUNINGS: Tuning[] = data.map(
  ({ id, name, caption, instrument, strings }) => ({
    id,
    baseId: id,
    name,
    caption,
    instrument: instrument as Instrument,
    midi: strings.map(string => string.midi),
  }),
);

/** An unknown id gives temple natural. */
export function bundledTuning(id: string): Tuning {
  return TUNINGS.find(tuning => tuning.id === id) ?? TUNINGS[0];
}

export function fromCustom({ id, name, baseId, midi }: CustomTuning): Tuning {
  const base = bundledTuning(baseId);
  const sameInBoth: Localised = { en: name, es: name };
  return {
    id,
    baseId: base.id,
    name: sameInBoth,
    instrument: base.instrument,
    midi,
  };
}
