import {
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { chooseLanguage, createTranslator } from '../locales';
import { useServices } from '../hooks/services';
import { useSetting } from '../hooks/store';

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { system } = useServices().ports;
  const [choice] = useSetting('language');
  // The phone's language can change while the app is in the background.
  const language = useSyncExternalStore(system.subscribe, () =>
    chooseLanguage(choice, system.languages()),
  );
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
