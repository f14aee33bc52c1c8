import type { IncidentKind } from '@traffic/core/api/incident';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { KindIcon } from '../../ui/kind-icon';
import { Digits, Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SIGN_COLORS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { translations } from './translations';
import { useCountdown } from './use-countdown';

const CELL_SIZE = CONTROL_SIZE.driving - 2 * SPACING.sm;

interface SendButtonProps {
  kind: IncidentKind;
  /** A photo is being taken or compressed, or the report is being sent. */
  isBusy: boolean;
  isPaused: boolean;
  onSend: () => void;
}

function Countdown({ onFinish }: { onFinish: () => void }): ReactNode {
  return (
    <Digits size={34} color="amber" testID="countdown">
      {useCountdown(onFinish)}
    </Digits>
  );
}

/** Sends when pressed or when its countdown ends. A pause or another kind restarts the countdown. */
export function SendButton({ kind, isBusy, isPaused, onSend }: SendButtonProps): ReactNode {
  const t = useTranslations(translations);
  const label = t(isBusy || isPaused ? 'send' : 'sendNow');

  function renderCell(): ReactNode {
    if (isBusy) return <ActivityIndicator aria-hidden color={SIGN_COLORS.amber} />;
    if (isPaused) return <KindIcon kind={kind} size={CELL_SIZE} />;
    return <Countdown key={kind} onFinish={onSend} />;
  }

  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={onSend}
      style={styles.button}
      testID="send-report"
    >
      <View style={styles.cell}>{renderCell()}</View>
      <Text variant="heading" color="ink" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: SIGN_COLORS.amber,
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: SIGN_COLORS.ink,
  },
  label: { flex: 1, textAlign: 'center' },
});
