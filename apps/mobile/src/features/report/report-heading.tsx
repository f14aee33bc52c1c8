import type { Incident } from '@traffic/core/api/incident';
import { formatIncidentTitle, formatRoadLine } from '@traffic/core/incidents/incident-text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { Icon } from '../../ui/icon';
import { KindIcon } from '../../ui/kind-icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenIncident } from '../incident-detail/use-open-incident';

interface ReportHeadingProps {
  incident: Incident;
  badge?: ReactNode;
  /** Follows the time. */
  detail: string | null;
}

/** A report's kind, road and time in a list. Pressing it opens the incident. */
export function ReportHeading({ incident, badge, detail }: ReportHeadingProps): ReactNode {
  const openIncident = useOpenIncident();
  const language = useLanguage();
  const { formatDateTime } = useDateFormats();
  return (
    <Touchable style={styles.heading} onPress={() => openIncident(incident.id)}>
      <KindIcon kind={incident.kind} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {formatIncidentTitle(incident, language)}
          </Text>
          {badge && <View>{badge}</View>}
        </View>
        <Text variant="caption">{formatRoadLine(incident, language)}</Text>
        <Text variant="caption" color="secondaryText">
          {[formatDateTime(incident.createdAt), detail].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
