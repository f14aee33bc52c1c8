import { useRouter } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatRadius } from '../filters/radius-text';
import { useSettings } from '../settings/use-settings';
import { translations } from './translations';

const DESTINATIONS = [
  { name: 'overview', icon: Route },
  { name: 'profile', icon: User },
  { name: 'settings', icon: SettingsIcon },
] as const;

/** The mode chip, which opens Filters, and the entries to the other screens. */
export function MapToolbar(): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const settings = useSettings();
  const modeLabel = t(settings.mode === 'ahead' ? 'chipAhead' : 'chipAround');
  const summary = `${modeLabel} ${formatRadius(settings.radiusKm, settings).text}`;

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('filters', { summary })}
        onPress={() => router.navigate('/filters')}
        style={styles.chipButton}
        testID="mode-chip"
      >
        <Panel style={styles.chip}>
          <Icon glyph={SlidersHorizontal} size={18} color="amber" />
          <Text variant="bodyStrong" color="panelText" numberOfLines={1} style={styles.summary}>
            {summary}
          </Text>
        </Panel>
      </Touchable>
      {DESTINATIONS.map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(name)}
          variant="panel"
          onPress={() => router.navigate(`/${name}`)}
          testID={`open-${name}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  chipButton: { flexShrink: 1, marginRight: 'auto' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_SIZE.regular,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  summary: { flexShrink: 1 },
});
