import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useSetting } from '../../hooks/store';
import {
  A4_RANGE,
  LANGUAGE_CHOICES,
  NOTATIONS,
  THEMES,
} from '../../model/records/settings';
import type { ScreenProps } from '../routes';
import { Caption, Group } from '../../Primitives';
import { changeA4 } from '../../slices/tuning';
import { Choice } from '../../widgets/Choice';
import { ListRow } from '../../widgets/ListRow';
import { NumberSlider } from '../../widgets/NumberSlider';
import { Screen } from '../../widgets/Screen';
import { Toggle } from '../../widgets/Toggle';
import { useNames } from '../../hooks/useNames';
import { useNotation } from '../../hooks/useNotation';
import { BackupControls } from './BackupControls';
import { PalettePicker } from './PalettePicker';
import { Section } from './Section';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');
  const [notation, setNotation] = useNotation();
  const [leftHanded, setLeftHanded] = useSetting('leftHanded');
  const [chromatic, setChromatic] = useSetting('chromatic');
  const [tickSound, setTickSound] = useSetting('tickSound');
  const [a4Hz] = useSetting('a4Hz');

  return (
    <Screen flush>
      <Section icon="palette-outline" title={t('settings.sections.look')}>
        <Choice
          label={t('settings.theme')}
          options={THEMES}
          value={theme}
          nameOf={option => t(`settings.themes.${option}`)}
          onChange={setTheme}
        />
        <PalettePicker />
      </Section>
      <Section icon="translate" title={t('settings.sections.words')}>
        <Choice
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          value={language}
          nameOf={option => t(`settings.languages.${option}`)}
          onChange={setLanguage}
        />
        <Choice
          label={t('settings.notation')}
          options={NOTATIONS}
          value={notation}
          nameOf={option => t(`settings.notations.${option}`)}
          onChange={setNotation}
        />
      </Section>
      <Section icon="guitar-acoustic" title={t('settings.sections.playing')}>
        <Toggle
          label={t('settings.leftHanded')}
          detail={t('settings.leftHandedDetail')}
          value={leftHanded}
          onChange={setLeftHanded}
        />
        <Toggle
          label={t('settings.chromatic')}
          detail={t('settings.chromaticDetail')}
          value={chromatic}
          onChange={setChromatic}
        />
        <Toggle
          label={t('settings.tickSound')}
          detail={t('settings.tickSoundDetail')}
          value={tickSound}
          onChange={setTickSound}
        />
        <Group>
          <NumberSlider
            label={t('settings.reference', { note: names.pitch(69) })}
            valueText={t('music.hertz', { hz: a4Hz })}
            value={a4Hz}
            range={A4_RANGE}
            onChange={hz => dispatch(changeA4(hz))}
          />
          <Caption>{t('settings.referenceDetail')}</Caption>
        </Group>
      </Section>
      <Section icon="backup-restore" title={t('settings.sections.backup')}>
        <BackupControls />
      </Section>
      <ListRow
        icon="information-outline"
        title={t('screens.About')}
        details={[t('settings.aboutDetail')]}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
