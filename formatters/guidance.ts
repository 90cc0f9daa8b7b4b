import { gaugeOf, partnerOf } from '../model/theory/tuning';
import { PLUCK } from '../model/tuner/advice';
import {
  hasOldTicks,
  markedStrings,
  standing,
  unheardString,
} from '../model/tuner/session';
import type { TunerView } from '../model/tuner/Tuner';
import { adviceWording } from './advice';
import { strumWording } from './strum';
import {
  selectedString,
  stringList,
  type Setting,
  type Wording,
} from './tunerWords';

export interface GuidanceLine {
  /** Plain advice, the banner, or what to check in its place. */
  frame: 'plain' | 'allInTune' | 'check';
  wording: Wording;
  /** The detail is a reason not to trust the ticks. */
  warning?: boolean;
}

function doubtAboutTicks(
  { t, names, tuning, session }: Setting,
  now: Date,
): string | undefined {
  const string = unheardString(session, tuning.midi);
  if (string !== null) {
    return t('advice.sameOctave', {
      heard: names.string(tuning, partnerOf(string)),
      string: string + 1,
    });
  }
  return hasOldTicks(session, now.getTime()) ? t('advice.oldTicks') : undefined;
}

function banner(detail: string, setting: Setting, now: Date): GuidanceLine {
  const doubt = doubtAboutTicks(setting, now);
  return {
    frame: 'allInTune',
    wording: [setting.t('tuner.allInTune'), doubt ?? detail],
    warning: doubt !== undefined,
  };
}

function nextString(setting: Setting): Wording {
  const {
    t,
    tuning,
    session: { selected, tuned },
  } = setting;
  const wording = adviceWording(PLUCK, setting);
  if (tuned[selected] || !tuned[partnerOf(selected)]) {
    return wording;
  }
  return gaugeOf(tuning.midi, selected)
    ? [wording[0], t('advice.dampTuned')]
    : [
        t('advice.pluckOther'),
        `${selectedString(setting)}. ${t('advice.dampTuned')}`,
      ];
}

function invitation(setting: Setting, now: Date): GuidanceLine {
  const { t, session } = setting;
  const string = selectedString(setting);
  switch (standing(session)) {
    case 'allInTune':
      return banner(t('advice.strumAnyTime'), setting, now);
    case 'check':
      return {
        frame: 'check',
        wording: [
          t('advice.check', { strings: stringList(markedStrings(session), t) }),
          t('advice.checkDetail', { string: string.toLowerCase() }),
        ],
      };
    case 'tuning': {
      const [headline, detail] = nextString(setting);
      const doubt = doubtAboutTicks(setting, now);
      return {
        frame: 'plain',
        wording: [headline, doubt ?? detail],
        warning: doubt !== undefined,
      };
    }
  }
}

/** The one line under the dial. */
export function guidanceLine(
  { advice, strum }: Pick<TunerView, 'advice' | 'strum'>,
  setting: Setting,
  now: Date,
): GuidanceLine {
  const { t, session } = setting;
  const stands = standing(session);
  if (strum) {
    const wording = strumWording(strum, setting);
    const allFine =
      strum !== 'listening' && strum.every(({ verdict }) => verdict === 'fine');
    return allFine && stands === 'allInTune'
      ? banner(wording[0], setting, now)
      : { frame: 'plain', wording };
  }
  if (advice.kind === 'finished') {
    return banner(t('advice.strumAnyTime'), setting, now);
  }
  const idle =
    advice.kind === 'pluck' ||
    (stands !== 'tuning' &&
      (advice.kind === 'loud' || advice.kind === 'silent')) ||
    (stands === 'allInTune' &&
      ['again', 'hold', 'died', 'strayed'].includes(advice.kind));
  return idle
    ? invitation(setting, now)
    : { frame: 'plain', wording: adviceWording(advice, setting) };
}
