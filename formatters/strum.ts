import { courseOf, partnerOf } from '../model/theory/tuning';
import { suspects } from '../model/tuner/marks';
import { isInBand } from '../model/tuner/SettleTimer';
import {
  furthest,
  type CheckedNote,
  type StrumCheck,
} from '../model/tuner/strum';
import {
  distance,
  listed,
  stringList,
  type Setting,
  type Wording,
} from './tunerWords';

/** "A pair: one string is 14 cents low". */
function finding(
  { strings, cents }: CheckedNote,
  { t, names, tuning }: Setting,
): string {
  const [first] = strings;
  const subject =
    strings.length === 2 && strings[1] === partnerOf(first)
      ? t('advice.strum.pair', {
          note: names.openCourses(tuning)[courseOf(first)],
        })
      : t('advice.strum.strings', {
          note: names.string(tuning, first),
          count: strings.length,
        });
  const [worst, second] = cents
    .filter(each => !isInBand(each))
    .sort((a, b) => Math.abs(b) - Math.abs(a))
    .map(each => distance(each, t));
  const several = second ? 'twoOff' : 'oneOff';
  return t(`advice.strum.${cents.length === 1 ? 'whole' : several}`, {
    subject,
    distance: worst,
    second,
  });
}

export function strumWording(notes: StrumCheck, setting: Setting): Wording {
  const { t, names, tuning, session } = setting;
  if (notes === 'listening') {
    return [
      t('advice.strum.listening.headline'),
      t('advice.strum.listening.detail'),
    ];
  }
  const unheard = notes.filter(({ verdict }) => verdict === 'unheard');
  if (unheard.length === notes.length) {
    return [
      t('advice.strum.nothing.headline'),
      t('advice.strum.nothing.detail'),
    ];
  }
  if (unheard.length > 0) {
    return [
      t('advice.strum.unheard', {
        notes: listed(
          unheard.map(({ strings }) => names.string(tuning, strings[0])),
          t,
        ),
      }),
      unheard.length === 1
        ? t('advice.strum.unheardDetail', {
            strings: stringList(unheard[0].strings, t),
          })
        : t('advice.strum.nothing.detail'),
    ];
  }
  const worstCents = furthest(notes.flatMap(({ cents }) => cents));
  const worst = notes.find(
    ({ cents, verdict }) => verdict !== 'fine' && cents.includes(worstCents),
  );
  if (!worst) {
    return [t('advice.strum.fine'), t('advice.strum.earnTicks')];
  }
  const toCheck = notes.flatMap(note =>
    note.verdict === 'off'
      ? suspects(note, session)
      : note.strings.filter(string => session.marked[string]),
  );
  return [
    finding(worst, setting),
    toCheck.length > 0
      ? t('advice.check', { strings: stringList(toCheck, t) })
      : t('advice.strum.close'),
  ];
}
