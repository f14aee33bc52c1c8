import { DEFAULT_SETTINGS, type Language } from '@traffic/core/settings/settings';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { createTranslator, type Translate, type Translations } from './translator';

interface TranslatorCache {
  language: Language;
  getTranslator<Key extends string>(translations: Translations<Key>): Translate<Key>;
}

function createTranslatorCache(language: Language): TranslatorCache {
  const translators = new WeakMap<Translations<string>, Translate<string>>();
  return {
    language,
    getTranslator(translations) {
      const translate =
        translators.get(translations) ?? createTranslator<string>(translations, language);
      translators.set(translations, translate);
      return translate;
    },
  };
}

const LanguageContext = createContext(createTranslatorCache(DEFAULT_SETTINGS.language));

export function LanguageProvider(props: { language: Language; children: ReactNode }): ReactNode {
  const cache = useMemo(() => createTranslatorCache(props.language), [props.language]);
  return <LanguageContext value={cache}>{props.children}</LanguageContext>;
}

export function useLanguage(): Language {
  return use(LanguageContext).language;
}

export function useTranslations<Key extends string>(
  translations: Translations<Key>,
): Translate<Key> {
  return use(LanguageContext).getTranslator(translations);
}
