import { ChakraPetch_600SemiBold } from '@expo-google-fonts/chakra-petch/600SemiBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import { DIGITS_FONT_FAMILY, SPACING, ThemeContext, THEMES } from '../../src/ui/theme';
import { createDriveSimulator, type DriveSimulator } from './drive-simulator';
import { SimulatorPanel } from './simulator-panel';

const PHONE_FRAME_STYLE = {
  flexShrink: 0,
  width: 390,
  maxHeight: 844,
  border: '8px solid #3A3E41',
  borderRadius: 24,
};

/** The app in the frame finds the simulator on its parent window. */
function publishSimulator(): DriveSimulator {
  return (window.driveSimulator ??= createDriveSimulator());
}

/** The app runs in a frame, so that it measures a phone's window. */
export function SimulatorPage(): ReactNode {
  const [simulator] = useState(publishSimulator);
  const [queryClient] = useState(() => new QueryClient());
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  useFonts({ [DIGITS_FONT_FAMILY]: ChakraPetch_600SemiBold });
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <View style={[styles.page, { backgroundColor: theme.colors.background }]}>
          <iframe title="Traffic Alert" src="/" style={PHONE_FRAME_STYLE} />
          <ScrollView style={styles.panel}>
            <SimulatorPanel simulator={simulator} />
          </ScrollView>
        </View>
      </ThemeContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  panel: { maxWidth: 860, paddingTop: SPACING.sm },
});
