/** Confirmations and short choices. `Alert.alert` does nothing on the web and holds only three buttons on Android. */
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslations } from '../i18n/language-context';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from './theme';
import { translations } from './translations';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

interface Dialogs {
  /** Resolves to the chosen value, or to null when the user cancels. */
  showChoices: <Value>(
    options: DialogText & { choices: readonly Choice<Value>[] },
  ) => Promise<Value | null>;
  confirmAction: (
    options: DialogText & { confirmLabel: string; isDestructive?: boolean },
  ) => Promise<boolean>;
}

interface OpenDialog extends DialogText {
  choices: readonly Choice<unknown>[];
  /** `choiceIndex` is -1 for a cancellation. */
  close: (choiceIndex: number) => void;
}

const DIALOG_WIDTH = 360;

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a UiProvider ancestor.');
  return dialogs;
}

function Dialog({ title, message, cancelLabel, choices, close }: OpenDialog): ReactNode {
  const { colors } = useTheme();
  const t = useTranslations(translations);
  const insets = useSafeAreaInsets();
  const frameStyle = {
    maxWidth: Math.min(DIALOG_WIDTH * useFontScale(), MAX_CONTENT_WIDTH),
    marginTop: insets.top,
    marginBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.rule,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => close(-1)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <View style={[styles.dialog, frameStyle]} testID="dialog">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="secondaryText">{message}</Text>}
          <View style={styles.buttons}>
            {choices.map(({ label, variant = 'secondary' }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => close(index)} />
            ))}
            <Button label={cancelLabel ?? t('cancel')} variant="link" onPress={() => close(-1)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [openDialogs, setOpenDialogs] = useState<OpenDialog[]>([]);
  const dialogs = useMemo<Dialogs>(() => {
    const showChoices: Dialogs['showChoices'] = (options) =>
      new Promise((resolve) => {
        const dialog: OpenDialog = {
          ...options,
          close(choiceIndex) {
            setOpenDialogs((current) => current.filter((other) => other !== dialog));
            resolve(options.choices[choiceIndex]?.value ?? null);
          },
        };
        setOpenDialogs((current) => [...current, dialog]);
      });
    return {
      showChoices,
      async confirmAction({ confirmLabel, isDestructive, ...text }) {
        const variant = isDestructive ? 'danger' : 'primary';
        const choices = [{ value: true, label: confirmLabel, variant }] as const;
        return (await showChoices({ ...text, choices })) ?? false;
      },
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {openDialogs[0] && <Dialog {...openDialogs[0]} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
});
