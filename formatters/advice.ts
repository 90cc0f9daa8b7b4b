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
    : t('tuner.advice.sameOctave', {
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
  const pluck = t(
    gauge ? `tuner.advice.pluck.${gauge}` : 'tuner.advice.pluck.any',
    { string: selected + 1 },
  );
  return tuned[partnerOf(selected)] && !tuned[selected]
    ? [
        gauge ? pluck : t('tuner.advice.pluck.other'),
        warning ?? t('tuner.advice.dampTuned'),
      ]
    : [pluck, warning ?? t('tuner.advice.alone')];
}

export function adviceWording(advice: Advice, setting: Setting): Wording {
  const { t, names, tuning } = setting;
  const note = 'heardMidi' in advice ? names.pitch(advice.heardMidi) : '';
  const whichString =
    'gauge' in advice && advice.gauge
      ? t(`tuner.advice.hearing.${advice.gauge}`)
      : undefined;
  switch (advice.kind) {
    case 'pluck':
      return invitation(setting);
    case 'hold':
      return [t('tuner.advice.hold'), whichString];
    case 'partnerInTune':
      return [
        t(`tuner.advice.hearing.${advice.gauge}`),
        t('tuner.advice.partnerInTune'),
      ];
    case 'near':
      return advice.gauge && !advice.turn
        ? [
            t(`tuner.advice.hearing.${advice.gauge}`),
            t(`tuner.advice.partner.${advice.direction}`),
          ]
        : [t(`tuner.advice.near.${advice.direction}`), whichString];
    case 'betweenOctaves':
      return [
        t('tuner.advice.hearing.note', { note }),
        t('tuner.advice.betweenOctaves'),
      ];
    case 'otherCourse':
      return [
        t('tuner.advice.otherCourse', {
          string: advice.string + 1,
          note: names.string(tuning, advice.string),
        }),
      ];
    case 'slack':
      return [
        t(
          tuning.instrument === 'charango'
            ? 'tuner.advice.slack'
            : 'tuner.advice.slackOther',
        ),
      ];
    case 'overTight':
      return [
        t('tuner.advice.far.loosen', { note, count: advice.semitones }),
        t('tuner.advice.overTight'),
      ];
    case 'far':
      return [
        t(`tuner.advice.far.${advice.turn}`, { note, count: advice.semitones }),
        t(
          advice.followToPeg
            ? 'tuner.advice.followToPeg'
            : `tuner.advice.slowly.${advice.turn}`,
        ),
      ];
    default:
      return [
        t(`tuner.advice.${advice.kind}.headline`),
        t(`tuner.advice.${advice.kind}.detail`),
      ];
  }
}
