import type { Incident } from '@traffic/core/api/incident';
import { formatDistance } from '@traffic/core/incidents/distance-text';
import { isReportedCleared } from '@traffic/core/incidents/severity';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { Digits, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useGoBack } from '../../ui/use-go-back';
import { DataNotice } from '../map/data-notice';
import { useSettings } from '../settings/use-settings';
import { IncidentActions } from '../votes/incident-actions';
import { IncidentPhoto } from './incident-photo';
import { IncidentSign } from './incident-sign';
import { PositionMap } from './position-map';
import { translations } from './translations';
import { useLiveIncident } from './use-live-incident';

function VoteCount(props: { label: string; count: number; testID: string }): ReactNode {
  return (
    <View accessible style={styles.count}>
      <Text color="secondaryText">{props.label}</Text>
      <Digits testID={props.testID}>{props.count}</Digits>
    </View>
  );
}

function IncidentDetail(props: { incident: Incident; photoUrl: string | null }): ReactNode {
  const { incident, photoUrl } = props;
  const t = useTranslations(translations);
  const settings = useSettings();
  const accuracyNote =
    incident.lat !== null && incident.accuracyM > 0
      ? t('approximate', { radius: formatDistance(incident.accuracyM, settings).text })
      : undefined;

  return (
    <>
      <Section variant="plain">
        <DataNotice />
        {incident.status !== 'active' && (
          <Banner
            tone="warning"
            icon={Info}
            message={t(incident.status)}
            testID="incident-status"
          />
        )}
        {incident.status === 'active' && isReportedCleared(incident) && (
          <Banner tone="warning" icon={Info} message={t('reportedCleared')} />
        )}
        <IncidentSign incident={incident} />
        <Section>
          {incident.text !== '' && (
            <Text selectable style={styles.cell} testID="incident-text">
              {incident.text}
            </Text>
          )}
          <View style={[styles.cell, styles.counts]}>
            <VoteCount label={t('thanks')} count={incident.thankCount} testID="thank-count" />
            <VoteCount
              label={t('clearedMarks')}
              count={incident.clearedVoteCount}
              testID="cleared-count"
            />
          </View>
        </Section>
        <IncidentActions incident={incident} />
        {photoUrl !== null && <IncidentPhoto url={photoUrl} />}
      </Section>
      {incident.lat === null ? (
        <Banner icon={MapPinOff} message={t('textOnly')} />
      ) : (
        <Section variant="plain" footer={accuracyNote}>
          <PositionMap incident={incident} />
        </Section>
      )}
    </>
  );
}

export function IncidentDetailScreen(): ReactNode {
  const t = useTranslations(translations);
  const goBack = useGoBack();
  const result = useLiveIncident(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('title')} testID="incident-detail">
      {result.status === 'loaded' && <IncidentDetail {...result} />}
      {result.status === 'loading' && <LoadingState />}
      {result.status === 'failed' && <ErrorState onRetry={result.retry} />}
      {result.status === 'not_found' && (
        <EmptyState
          icon={MapPinOff}
          title={t('notFound')}
          message={t('notFoundMessage')}
          action={{ label: t('goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
