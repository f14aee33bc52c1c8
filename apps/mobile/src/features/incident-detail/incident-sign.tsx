import type { Incident } from '@traffic/core/api/incident';
import {
  formatIncidentTitle,
  formatRoadLine,
  formatSummaryLine,
} from '@traffic/core/incidents/incident-text';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { localizeCounty } from '../../i18n/county-names';
import { useTranslations } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { KindIcon } from '../../ui/kind-icon';
import { Panel } from '../../ui/panel';
import { RouteShield } from '../../ui/route-shield';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useSettings } from '../settings/use-settings';
import { IncidentAge } from './incident-age';
import { translations } from './translations';

/** What, where, from whom and when. */
export function IncidentSign({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const settings = useSettings();
  const title = formatIncidentTitle(incident, settings.language);
  const kindLabel = localizeName(KIND_LABELS[incident.kind], settings.language);
  const subtitle = [kindLabel !== title && kindLabel, formatSummaryLine(incident, settings)]
    .filter(Boolean)
    .join(' · ');

  // Without a map, a street name such as 中山路 does not identify a location.
  const county = incident.lat === null && incident.county;

  return (
    <Panel>
      <View style={styles.body}>
        <View style={[styles.line, styles.headline]}>
          <KindIcon kind={incident.kind} size={56} />
          <View style={styles.fill}>
            <Text role="heading" aria-level={2} variant="title" color="amber">
              {title}
            </Text>
            {subtitle !== '' && <Text color="panelText">{subtitle}</Text>}
          </View>
        </View>
        <View style={styles.line}>
          <RouteShield roadName={incident.roadName} size={32} />
          <Text variant="heading" color="panelText" style={styles.fill}>
            {county ? `${localizeCounty(county, settings.language)} · ` : null}
            {formatRoadLine(incident, settings.language)}
          </Text>
        </View>
      </View>
      <View style={[styles.footer, { borderColor: colors.panelFrame }]}>
        <View style={[styles.line, styles.shrink]}>
          <Icon
            glyph={incident.source === 'official' ? ShieldCheck : Users}
            size={18}
            color="amber"
          />
          <Text
            variant="captionStrong"
            color="panelText"
            style={styles.shrink}
            testID="incident-source"
          >
            {t(incident.source)}
          </Text>
        </View>
        <IncidentAge createdAt={incident.createdAt} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, padding: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headline: { gap: SPACING.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
