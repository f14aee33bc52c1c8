import { moderationEndpoints, type IncidentReview } from '@traffic/core/api/moderation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { localizeCounty } from '../../i18n/county-names';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useDialogs } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/theme';
import { useEndpointAction } from '../community/use-endpoint';
import { ReportHeading } from '../report/report-heading';
import { translations as voteTranslations } from '../votes/translations';
import { AccountRow } from './account-row';
import { ReviewEvidence } from './review-evidence';
import { translations } from './translations';

function ReviewActions({ incident }: Pick<IncidentReview, 'incident'>): ReactNode {
  const t = useTranslations(translations);
  const { confirmAction } = useDialogs();
  const restoration = useEndpointAction(moderationEndpoints.restoreIncident, t('restored'));
  const removal = useEndpointAction(moderationEndpoints.removeIncident, t('removed'));
  const params = { id: incident.id };

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ params });
  }

  if (incident.status === 'removed') return <Badge label={t('removedBadge')} />;
  return (
    <ButtonRow>
      {incident.status === 'hidden' && (
        <Button
          label={t('restore')}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate({ params })}
        />
      )}
      <Button
        label={t('remove')}
        variant="danger"
        isLoading={removal.isPending}
        onPress={() => void confirmRemoval()}
      />
    </ButtonRow>
  );
}

export function ReviewCard({ review }: { review: IncidentReview }): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const translateReason = useTranslations(voteTranslations);
  const [areVotersShown, setAreVotersShown] = useState(false);
  const { incident, poster, flags, clearedVoters } = review;
  const voters = [
    ...flags.flatMap(({ voter: account, reason }) =>
      account ? { account, involvement: t('flagger', { reason: translateReason(reason) }) } : [],
    ),
    ...clearedVoters.map((account) => ({ account, involvement: t('clearedVoter') })),
  ];
  return (
    <Section testID={`review-${incident.id}`}>
      <View style={styles.report}>
        <ReportHeading
          incident={incident}
          detail={incident.county && localizeCounty(incident.county, language)}
        />
        <ReviewEvidence {...review} />
        <ReviewActions incident={incident} />
      </View>
      {poster && <AccountRow account={poster} involvement={t('poster')} />}
      {areVotersShown &&
        voters.map((voter) => <AccountRow key={voter.account.id + voter.involvement} {...voter} />)}
      {!areVotersShown && voters.length > 0 && (
        <Button
          label={t('showVoters', { count: voters.length })}
          variant="link"
          onPress={() => setAreVotersShown(true)}
          testID="show-voters"
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  report: { gap: SPACING.md, padding: SPACING.lg },
});
