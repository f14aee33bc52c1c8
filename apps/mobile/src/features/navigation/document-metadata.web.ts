import { useEffect } from 'react';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { useTheme } from '../../ui/theme';
import { translations } from './translations';

/** The document's language selects Taiwan's glyph forms and the screen reader's voice. */
export function DocumentMetadata(): null {
  const language = useLanguage();
  const title = useTranslations(translations)('appName');
  const colorScheme = useTheme().name;
  useEffect(() => {
    document.title = title;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = colorScheme;
  }, [language, title, colorScheme]);
  return null;
}
