import type { TFunction } from 'i18next';
import { courseOf, gaugeOf, type Tuning } from '../model/theory/tuning';
import type { TunerSession } from '../model/tuner/session';
import { isInBand } from '../model/tuner/SettleTimer';
import type { NoteNames } from './notes';

export interface Setting {
  t: TFunction;
  names: NoteNames;
  tuning: Tuning;
  session: TunerSession;
}

export type Wording = [headline: string, detail?: string];

export function semitonesOff(semitones: number, t: TFunction): string {
  return t(`advice.distance.semitones${semitones < 0 ? 'Low' : 'High'}`, {
    count: Math.round(Math.abs(semitones)),
  });
}

/** "true", "18 cents low" or "3 semitones high". */
export function distance(cents: number, t: TFunction): string {
  if (isInBand(cents)) {
    return t('advice.distance.true');
  }
  return Math.abs(cents) < 100
    ? t(`advice.distance.${cents < 0 ? 'low' : 'high'}`, {
        cents: Math.round(Math.abs(cents)),
      })
    : semitonesOff(cents / 100, t);
}

export function listed(words: (string | number)[], t: TFunction): string {
  return words.length < 2
    ? words.join()
    : t('advice.and', {
        first: words.slice(0, -1).join(', '),
        last: words.at(-1),
      });
}

/** "strings 1, 2 and 6". */
export function stringList(strings: number[], t: TFunction): string {
  const numbers = strings.map(string => string + 1).sort((a, b) => a - b);
  return t('advice.strings', {
    count: strings.length,
    list: listed(numbers, t),
  });
}

/** "String 5 · course 3, thick". */
export function selectedString({
  t,
  tuning,
  session: { selected },
}: Setting): string {
  const gauge = gaugeOf(tuning.midi, selected);
  return t(gauge ? `advice.string_${gauge}` : 'advice.string', {
    string: selected + 1,
    course: courseOf(selected) + 1,
  });
}
