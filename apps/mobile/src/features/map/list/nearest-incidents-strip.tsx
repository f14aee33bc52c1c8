import { formatIncidentTitle } from '@traffic/core/incidents/incident-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { DrivingFontScaleLimit } from '../../../ui/font-scale-limit';
import { KindIcon } from '../../../ui/kind-icon';
import { CONTROL_SIZE, SPACING } from '../../../ui/theme';
import { useAlertView } from '../../driving/use-alert-view';
import { IncidentDistance, useDistanceFormatter } from './incident-distance';

/** The window in which three incidents fit at a font scale of 1, in portrait or in landscape. */
const MIN_WINDOW_SIZE = { width: 350, height: 400 };

/** The kind and distance of each of the nearest incidents, on one line. */
export function NearestIncidentsStrip(): ReactNode {
  const language = useLanguage();
  const formatDistance = useDistanceFormatter();
  const nearestIncidents = useAlertView((view) => view.nearestIncidents);
  return (
    <DrivingFontScaleLimit layoutSize={MIN_WINDOW_SIZE}>
      <View style={styles.strip} testID="nearest-strip">
        {nearestIncidents.map(({ incident, distanceM }) => {
          const distance = formatDistance(distanceM);
          return (
            <View
              key={incident.id}
              accessible
              role="img"
              aria-label={`${formatIncidentTitle(incident, language)}, ${distance.text}`}
              style={styles.item}
            >
              <KindIcon kind={incident.kind} size={26} />
              <IncidentDistance {...distance} size={20} />
            </View>
          );
        })}
      </View>
    </DrivingFontScaleLimit>
  );
}

const styles = StyleSheet.create({
  // An item that does not fit wraps out of view, so that no distance is cut short.
  strip: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    height: CONTROL_SIZE.regular,
    overflow: 'hidden',
  },
  item: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: CONTROL_SIZE.regular,
  },
});
