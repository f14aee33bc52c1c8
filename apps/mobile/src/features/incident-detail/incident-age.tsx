import { DAY_MS, HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import type { ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useForegroundSnapshot } from '../../application/use-foreground-snapshot';
import { useTranslations } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { translations } from './translations';

const AGE_UNITS = [
  { key: 'daysAgo', durationMs: DAY_MS },
  { key: 'hoursAgo', durationMs: HOUR_MS },
  { key: 'minutesAgo', durationMs: MINUTE_MS },
] as const;

/** "12 min ago", by the server's clock. */
export function IncidentAge({ createdAt }: { createdAt: number }): ReactNode {
  const t = useTranslations(translations);
  const { ticks, incidentSync } = useApplication();
  const age = useForegroundSnapshot(ticks, () => {
    const ageMs = incidentSync.serverClock.now() - createdAt;
    const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
    return unit ? t(unit.key, { count: Math.floor(ageMs / unit.durationMs) }) : t('justNow');
  });
  return (
    <Text variant="caption" color="panelSecondaryText" testID="incident-age">
      {age}
    </Text>
  );
}
