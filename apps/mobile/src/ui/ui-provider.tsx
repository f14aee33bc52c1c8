import type { Language } from '@traffic/core/settings/settings';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageProvider } from '../i18n/language-context';
import { DialogProvider } from './dialog';
import { ThemeContext, THEMES } from './theme';
import { ToastHost } from './toast-host';
import type { ToastStore } from './toast-store';

interface UiProviderProps {
  language: Language;
  toastStore: ToastStore;
  children: ReactNode;
}

/** Provides the system's theme, the language, dialogs and toasts. It needs a `SafeAreaProvider`. */
export function UiProvider({ language, toastStore, children }: UiProviderProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <LanguageProvider language={language}>
        <DialogProvider>{children}</DialogProvider>
        <ToastHost store={toastStore} />
      </LanguageProvider>
    </ThemeContext>
  );
}
