import type { LocatedIncident } from '@traffic/core/api/incident';
import type { IncidentReview } from '@traffic/core/api/moderation';
import { flagReasonSchema } from '@traffic/core/api/votes';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { IncidentPhoto } from '../incident-detail/incident-photo';
import { PositionMap } from '../incident-detail/position-map';
import { translations as voteTranslations } from '../votes/translations';
import { translations } from './translations';

/** Opens the map on request, because a browser allows only about 16 maps on one page. */
function ReportPosition({ incident }: { incident: LocatedIncident }): ReactNode {
  const t = useTranslations(translations);
  const [isMapShown, setIsMapShown] = useState(false);
  return (
    <View>
      <Touchable
        style={[styles.line, styles.position]}
        onPress={() => setIsMapShown(!isMapShown)}
        testID="toggle-map"
      >
        <Icon glyph={MapPin} size={16} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.coordinates}>
          {`${incident.lat.toFixed(5)}, ${incident.lon.toFixed(5)}`}
        </Text>
        <Text variant="captionStrong" color="link">
          {t(isMapShown ? 'hideMap' : 'showMap')}
        </Text>
      </Touchable>
      {isMapShown && <PositionMap incident={incident} />}
    </View>
  );
}

export function ReviewEvidence({ incident, photoPath, flags }: IncidentReview): ReactNode {
  const translateReason = useTranslations(voteTranslations);
  const { httpClient } = useApplication();
  const reasonLabels = flagReasonSchema.options.flatMap((reason) => {
    const flagCount = flags.filter((flag) => flag.reason === reason).length;
    return flagCount > 0 ? `${translateReason(reason)} × ${flagCount}` : [];
  });
  return (
    <>
      {reasonLabels.length > 0 && (
        <View style={styles.line}>
          {reasonLabels.map((label) => (
            <Badge key={label} label={label} tone="danger" icon={Flag} />
          ))}
        </View>
      )}
      {incident.text !== '' && <Text>{incident.text}</Text>}
      {photoPath !== null && <IncidentPhoto url={httpClient.getUrl(photoPath)} />}
      {incident.lat !== null && <ReportPosition incident={incident} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  position: { alignContent: 'center', minHeight: CONTROL_SIZE.regular },
  coordinates: { flexGrow: 1 },
});
