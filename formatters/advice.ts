import type { TFunction } from 'i18next';
import type { Advice } from '../model/tuner/advice';
import type { TwoStrings } from '../model/tuner/twoStrings';
import type { NoteNames } from './notes';
import {
  distance,
  selectedString,
  semitonesOff,
  type Setting,
  type Wording,
} from './tunerWords';

/** C2 to E6. */
const CHROMATIC_RANGE = { min: 36, max: 88 };

type Kind<Name extends Advice['kind']> = Advice & { kind: Name };

function fixed(
  kind: 'following' | 'died' | 'loud' | 'silent' | 'strayed',
  t: TFunction,
): Wording {
  return [t(`advice.${kind}.headline`), t(`advice.${kind}.detail`)];
}

function bothStrings({ octave, cents }: TwoStrings, t: TFunction): string {
  return t(octave ? 'advice.two.octave' : 'advice.two.unison', {
    first: distance(cents[0], t),
    second: distance(cents[1], t),
  });
}

function hearingFar(
  heardMidi: number,
  { t, names, tuning, session }: Setting,
): string {
  return t('advice.hearing.far', {
    note: names.pitch(heardMidi),
    distance: semitonesOff(heardMidi - tuning.midi[session.selected], t),
  });
}

function far(advice: Kind<'far'>, setting: Setting): Wording {
  const { t, names, session } = setting;
  const { heardMidi, semitones, orString, turn } = advice;
  const headline = advice.newString
    ? t('advice.toGo', { note: names.pitch(heardMidi), count: semitones })
    : hearingFar(heardMidi, setting);
  if (orString !== null) {
    return [
      headline,
      t('advice.unless', { string: session.selected + 1, other: orString + 1 }),
    ];
  }
  if (advice.stuck) {
    return [headline, t(`advice.stuckFar.${turn}`)];
  }
  return [
    headline,
    t(semitones > 1 ? 'advice.followToPeg' : `advice.slowly.${turn}`, {
      string: selectedString(setting),
    }),
  ];
}

export function adviceWording(advice: Advice, setting: Setting): Wording {
  const { t, names, tuning, session } = setting;
  const note = 'heardMidi' in advice ? names.pitch(advice.heardMidi) : '';
  const named = selectedString(setting);
  const string = session.selected + 1;
  const pluck = t('advice.pluck', { string: named.toLowerCase() });
  switch (advice.kind) {
    case 'pluck':
    case 'finished':
      return [pluck, t('advice.aloneOrStrum')];
    case 'followed':
      return [pluck, t('advice.followed')];
    case 'again':
      return [
        t('advice.again.headline'),
        t('advice.again.detail', { string: named.toLowerCase() }),
      ];
    case 'hold':
      return [t('advice.hold'), named];
    case 'near':
      return [
        t(`advice.near.${advice.turn}`),
        advice.stuck ? t('advice.stuck') : named,
      ];
    case 'beating':
      return [t('advice.two.together'), t('advice.pluckAlone', { string })];
    case 'twoStrings':
      return [
        bothStrings(advice, t),
        advice.octave && !advice.turn
          ? t('advice.pluckAlone', { string })
          : t(`advice.two.${advice.turn ?? 'findWhich'}`, { string }),
      ];
    case 'partnerInTune':
    case 'partnerOff':
      return [t(`advice.hearing.${advice.gauge}`), t(`advice.${advice.kind}`)];
    case 'partnerOnly':
      return [
        t(`advice.partnerOnly.${advice.gauge}.headline`),
        t(`advice.partnerOnly.${advice.gauge}.detail`, { string: named }),
      ];
    case 'betweenOctaves':
      return [t('advice.hearing.note', { note }), t('advice.betweenOctaves')];
    case 'octaveUnder':
      return [
        t('advice.octaveUnder.headline', { note }),
        t('advice.octaveUnder.detail', { string }),
      ];
    case 'otherCourse':
      return [
        t('advice.otherCourse', {
          string: advice.string + 1,
          note: names.string(tuning, advice.string),
        }),
      ];
    case 'slack':
      return [
        t(
          tuning.instrument === 'charango'
            ? 'advice.slack'
            : 'advice.slackOther',
        ),
      ];
    case 'slipped':
      return [
        t('advice.slipped.headline', { note, string }),
        t('advice.slipped.detail'),
      ];
    case 'thickOrThin':
      return [t('advice.thickOrThin', { note })];
    case 'overTight':
      return [hearingFar(advice.heardMidi, setting), t('advice.overTight')];
    case 'far':
      return far(advice, setting);
    default:
      return fixed(advice.kind, t);
  }
}

export function chromaticWording(
  advice: Advice,
  t: TFunction,
  names: NoteNames,
): Wording {
  switch (advice.kind) {
    case 'hold':
      return [t('advice.hold'), t('advice.chromatic.rule')];
    case 'near':
      return [t(`advice.near.${advice.turn}`), t('advice.chromatic.rule')];
    case 'beating':
      return [t('advice.two.together'), t('advice.two.oneAlone')];
    case 'twoStrings':
      return [
        bothStrings(advice, t),
        t(advice.octave ? 'advice.two.oneAlone' : 'advice.two.findWhich'),
      ];
    case 'died':
    case 'strayed':
    case 'loud':
    case 'silent':
      return fixed(advice.kind, t);
    default:
      return [
        t('advice.chromatic.invitation', {
          low: names.pitch(CHROMATIC_RANGE.min),
          high: names.pitch(CHROMATIC_RANGE.max),
        }),
        t('advice.chromatic.detail'),
      ];
  }
}
