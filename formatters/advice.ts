import type { TFunction } from 'i18next';
import { gaugeOf, partnerOf, type Tuning } from '../model/theory/tuning';
import type { Advice } from '../model/tuner/advice';
import { unheardString, type TunerSession } from '../model/tuner/session';
import type { NoteNames } from './notes';

interface Setting {
  t: TFunction;
  names: NoteNames;
  tuning: Tuning;
  session: TunerSession;
}

type Wording = [headline: string, detail?: string];

export function sameOctaveWarning({
  t,
  names,
  tuning,
  session,
}: Setting): string | undefined {
  const string = unheardString(session, tuning.midi);
  return string === null
    ? undefined
    : t('advice.sameOctave', {
        heard: names.string(tuning, partnerOf(string)),
        string: string + 1,
      });
}

function invitation(setting: Setting): Wording {
  const {
    t,
    tuning,
    session: { selected, tuned },
  } = setting;
  const gauge = gaugeOf(tuning.midi, selected);
  const warning = sameOctaveWarning(setting);
  const pluck = t(gauge ? `advice.pluck.${gauge}` : 'advice.pluck.any', {
    string: selected + 1,
  });
  return tuned[partnerOf(selected)] && !tuned[selected]
    ? [
        gauge ? pluck : t('advice.pluck.other'),
        warning ?? t('advice.dampTuned'),
      ]
    : [pluck, warning ?? t('advice.alone')];
}

export function adviceWording(advice: Advice, setting: Setting): Wording {
  const { t, names, tuning } = setting;
  const note = 'heardMidi' in advice ? names.pitch(advice.heardMidi) : '';
  const whichString =
    'gauge' in advice && advice.gauge
      ? t(`advice.hearing.${advice.gauge}`)
      : undefined;
  switch (advice.kind) {
    case 'pluck':
      return invitation(setting);
    case 'hold':
      return [t('advice.hold'), whichString];
    case 'partnerInTune':
      return [t(`advice.hearing.${advice.gauge}`), t('advice.partnerInTune')];
    case 'near':
      return advice.gauge && !advice.turn
        ? [
            t(`advice.hearing.${advice.gauge}`),
            t(`advice.partner.${advice.direction}`),
          ]
        : [t(`advice.near.${advice.direction}`), whichString];
    case 'betweenOctaves':
      return [t('advice.hearing.note', { note }), t('advice.betweenOctaves')];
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
    case 'overTight':
      return [
        t('advice.far.loosen', { note, count: advice.semitones }),
        t('advice.overTight'),
      ];
    case 'far':
      return [
        t(`advice.far.${advice.turn}`, { note, count: advice.semitones }),
        t(
          advice.followToPeg
            ? 'advice.followToPeg'
            : `advice.slowly.${advice.turn}`,
        ),
      ];
    default:
      return [
        t(`advice.${advice.kind}.headline`),
        t(`advice.${advice.kind}.detail`),
      ];
  }
}
