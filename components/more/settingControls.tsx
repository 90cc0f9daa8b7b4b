import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useSetting } from '../../hooks/store';
import {
  A4_RANGE,
  LANGUAGE_CHOICES,
  NOTATIONS,
  THEMES,
} from '../../model/records/settings';
import { Caption, Group } from '../../Primitives';
import { changeA4 } from '../../slices/tuning';
import { Choice } from '../../widgets/Choice';
import { NumberSlider } from '../../widgets/NumberSlider';
import { Toggle } from '../../widgets/Toggle';
import { useNames } from '../../hooks/useNames';
import { useNotation } from '../../hooks/useNotation';

// Each control reads its own setting, so that a tap draws only that control again.

export function ThemeChoice(): ReactElement {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  return (
    <Choice
      label={t('settings.theme')}
      options={THEMES}
      value={theme}
      nameOf={option => t(`settings.themes.${option}`)}
      onChange={setTheme}
    />
  );
}

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <Choice
      label={t('settings.language')}
      options={LANGUAGE_CHOICES}
      value={language}
      nameOf={option => t(`settings.languages.${option}`)}
      onChange={setLanguage}
    />
  );
}

export function NotationChoice(): ReactElement {
  const { t } = useTranslation();
  const [notation, setNotation] = useNotation();
  return (
    <Choice
      label={t('settings.notation')}
      options={NOTATIONS}
      value={notation}
      nameOf={option => t(`settings.notations.${option}`)}
      onChange={setNotation}
    />
  );
}

export function SettingToggle({
  name,
}: {
  name: 'leftHanded' | 'chromatic' | 'tickSound';
}): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  return (
    <Toggle
      label={t(`settings.${name}`)}
      detail={t(`settings.${name}Detail`)}
      value={value}
      onChange={setValue}
    />
  );
}

export function ReferencePitch(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const [a4Hz] = useSetting('a4Hz');
  return (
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
  );
}
