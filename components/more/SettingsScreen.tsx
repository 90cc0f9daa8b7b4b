import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '../../widgets/BelowFold';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { BackupControls } from './BackupControls';
import { PalettePicker } from './PalettePicker';
import { Section } from './Section';
import {
  LanguageChoice,
  NotationChoice,
  ReferencePitch,
  SettingToggle,
  ThemeChoice,
} from './settingControls';

const BACKUP_TOP = 1000;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen flush>
      <Section icon="palette-outline" title={t('settings.sections.look')}>
        <ThemeChoice />
        <PalettePicker />
      </Section>
      <Section icon="translate" title={t('settings.sections.words')}>
        <LanguageChoice />
        <NotationChoice />
      </Section>
      <Section icon="guitar-acoustic" title={t('settings.sections.playing')}>
        <SettingToggle name="leftHanded" />
        <SettingToggle name="chromatic" />
        <SettingToggle name="tickSound" />
        <ReferencePitch />
      </Section>
      <BelowFold top={BACKUP_TOP}>
        <Section icon="backup-restore" title={t('settings.sections.backup')}>
          <BackupControls />
        </Section>
        <ListRow
          icon="information-outline"
          title={t('screens.About')}
          details={[t('settings.aboutDetail')]}
          onPress={() => navigation.navigate('About')}
        />
      </BelowFold>
    </Screen>
  );
}
