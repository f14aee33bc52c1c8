import { ChakraPetch_600SemiBold } from '@expo-google-fonts/chakra-petch/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useApplication } from '../../application/application-provider';
import { DIGITS_FONT_FAMILY, useTheme } from '../../ui/theme';
import { UiProvider } from '../../ui/ui-provider';
import { CommunityProvider } from '../community/community-provider';
import { useSettings } from '../settings/use-settings';
import { CrashScreen } from './crash-screen';
import { DocumentMetadata } from './document-metadata';
import { GuardedStack } from './guarded-stack';

function ThemedStack(): ReactNode {
  const { name, colors } = useTheme();
  const theme = name === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: colors.background } }}>
      <GuardedStack />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  const { toasts } = useApplication();
  const { language } = useSettings();
  const [isFontLoaded, fontError] = useFonts({ [DIGITS_FONT_FAMILY]: ChakraPetch_600SemiBold });
  // Native text is not measured again when its font arrives. After an error the system font serves.
  if (!isFontLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <UiProvider language={language} toastStore={toasts}>
        <StatusBar />
        <DocumentMetadata />
        <CommunityProvider>
          <ThemedStack />
        </CommunityProvider>
      </UiProvider>
    </GestureHandlerRootView>
  );
}

/** expo-router renders this instead of the layout after a rendering error outside every screen. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <UiProvider language={useSettings().language} toastStore={useApplication().toasts}>
      <CrashScreen {...props} />
    </UiProvider>
  );
}
