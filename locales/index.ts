import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language } from '../model/language';
import type { Settings } from '../model/records/settings';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function chooseLanguage(
  choice: Settings['language'],
  systemTags: readonly string[],
): Language {
  const wanted =
    choice === 'system'
      ? systemTags.map(tag => tag.toLowerCase().split(/[-_]/)[0])
      : [choice];
  return (
    wanted.flatMap(code =>
      LANGUAGES.filter(language => language === code),
    )[0] ?? 'en'
  );
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: { translation: language === 'es' ? es : en } },
    initAsync: false,
    // Nothing is rendered as markup.
    interpolation: { escapeValue: false },
  });
  return translator;
}
