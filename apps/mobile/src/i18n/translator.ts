/** Typed translations. Each feature declares its own table, so there is no central list of keys. */
import type { Language } from '@traffic/core/settings/settings';
import { createInstance } from 'i18next';

/** `key_one` is the English singular of `key`, which i18next selects when `count` is 1. */
type SingularKey = `${string}_one`;

export type Translations<Key extends string> = Record<Language, Record<Key, string>>;
export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/** Fails the type check unless both languages have the same keys. */
export function defineTranslations<Key extends string>(translations: {
  en: Record<Key, string>;
  'zh-TW': Record<Exclude<NoInfer<Key>, SingularKey>, string>;
}): Translations<Exclude<Key, SingularKey>> {
  return translations;
}

/** For code outside React. Components call `useTranslations`. */
export function createTranslator<Key extends string>(
  translations: Translations<Key>,
  language: Language,
): Translate<Key> {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: translations[language] } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return (key: string, values) => instance.t(key, { ...values });
}
