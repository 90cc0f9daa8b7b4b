import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { signed } from '../../formatters/numbers';
import { useNames } from '../../hooks/useNames';
import type { OpenSong } from '../../hooks/useSong';
import { gridOf } from '../../model/playback/rhythm';
import { TEMPO_RANGE, TRANSPOSE_RANGE } from '../../model/records/songs';
import { Caption, Strong } from '../../Primitives';
import { CapoStepper } from '../../widgets/CapoStepper';
import { NumberSlider } from '../../widgets/NumberSlider';
import { Stepper } from '../../widgets/Stepper';
import { StrumGrid } from '../../widgets/StrumGrid';
import type { Setting } from './SongHead';

export function SettingControl({
  setting,
  open: { song, settings, soundingKey, shapeKey, change },
}: {
  setting: Setting;
  open: OpenSong;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  switch (setting) {
    case 'key':
      return (
        <Stepper
          label={t('songs.transpose')}
          value={settings.transpose}
          range={TRANSPOSE_RANGE}
          onChange={transpose => change({ transpose })}
        >
          <Strong $centred>{names.key(soundingKey)}</Strong>
          <Caption $centred>
            {t('songs.transpose')} {signed(settings.transpose)}
          </Caption>
        </Stepper>
      );
    case 'capo':
      return (
        <>
          <CapoStepper
            capo={settings.capo}
            onChange={capo => change({ capo })}
          />
          <Caption $centred>
            {t('songs.shapesOf', { key: names.key(shapeKey) })}
          </Caption>
        </>
      );
    case 'strum': {
      const rhythm = byId(RHYTHMS, song.rhythmId);
      return (
        <>
          <StrumGrid grid={gridOf(rhythm)} />
          <Caption $centred>{t('songs.strum', { name: rhythm.name })}</Caption>
        </>
      );
    }
    case 'tempo':
      return (
        <NumberSlider
          label={t('music.tempo')}
          valueText={t('music.bpm', {
            bpm: Math.round((song.bpm * settings.tempoPct) / 100),
          })}
          value={settings.tempoPct}
          range={TEMPO_RANGE}
          step={5}
          onChange={tempoPct => change({ tempoPct })}
        />
      );
  }
}
