import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { NoticeFontScaleLimit } from './font-scale-limit';
import { Icon } from './icon';
import { Panel } from './panel';
import { Text } from './text';
import { CONTROL_SIZE, MAX_CONTENT_WIDTH, SPACING } from './theme';
import type { Toast, ToastStore } from './toast-store';
import { useHeightClass } from './use-height-class';

const TONE_ICONS = { success: Check, error: CircleAlert, info: Info };
const DURATIONS_MS = { success: 4000, info: 5000, error: 7000 };

function ToastMessage({ toast, store }: { toast: Toast; store: ToastStore }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => store.dismissToast(toast), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    <Panel role="alert" style={styles.toast} testID="toast">
      <Icon glyph={TONE_ICONS[toast.tone]} color="amber" />
      <Text color="panelText" style={styles.message}>
        {toast.message}
      </Text>
    </Panel>
  );
}

/** Shows toasts clear of the alert panel and the driving controls. Touches pass through. */
export function ToastHost({ store }: { store: ToastStore }): ReactNode {
  const toasts = useStore(store, (state) => state.toasts);
  const insets = useSafeAreaInsets();
  const position: ViewStyle =
    useHeightClass() === 'compact'
      ? { left: '52%', right: insets.right + SPACING.sm, bottom: insets.bottom + SPACING.lg }
      : {
          left: SPACING.lg,
          right: SPACING.lg,
          bottom: insets.bottom + CONTROL_SIZE.driving + SPACING.xxl,
        };
  return (
    <View style={[styles.host, position]}>
      <NoticeFontScaleLimit>
        {toasts.map((toast) => (
          <ToastMessage key={toast.message} toast={toast} store={store} />
        ))}
      </NoticeFontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
});
