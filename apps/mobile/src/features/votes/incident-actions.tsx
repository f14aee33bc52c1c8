import { blockEndpoints } from '@traffic/core/api/blocks';
import type { Incident } from '@traffic/core/api/incident';
import type { IncidentDetail, VoteType } from '@traffic/core/api/reports';
import { flagReasonSchema } from '@traffic/core/api/votes';
import { useNavigation, useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useDialogs } from '../../ui/dialog';
import { Section } from '../../ui/section';
import { useGoBack } from '../../ui/use-go-back';
import { useProfile } from '../account/use-profile';
import { useRequireSignIn } from '../account/use-require-sign-in';
import { useEndpointAction } from '../community/use-endpoint';
import { OwnReportActions } from '../report/own-report-actions';
import { translations } from './translations';
import { useIncidentDetail } from './use-incident-detail';
import { useVote } from './use-vote';
import { VoteButton } from './vote-button';

interface VoteActionsProps extends Pick<IncidentDetail, 'hasPoster' | 'ownVotes'> {
  incidentId: string;
}

function VoteActions({ incidentId, hasPoster, ownVotes }: VoteActionsProps): ReactNode {
  const t = useTranslations(translations);
  const { showChoices, confirmAction } = useDialogs();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const requireSignIn = useRequireSignIn();
  const vote = useVote(incidentId);
  const block = useEndpointAction(blockEndpoints.block, t('blockToast'), () => {
    if (navigation.isFocused()) goBack();
  });

  async function castVote(type: VoteType): Promise<void> {
    if (type !== 'flag') return vote.mutate({ type });
    const choices = flagReasonSchema.options.map((value) => ({ value, label: t(value) }));
    const reason = await showChoices({ title: t('flagTitle'), choices });
    if (reason) vote.mutate({ type, reason });
  }

  async function blockPoster(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('blockTitle'),
      message: t('blockMessage'),
      confirmLabel: t('blockConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate({ params: { id: incidentId } });
  }

  const getVoteProps = (type: VoteType) => ({
    type,
    isCast: ownVotes.includes(type),
    isLoading: vote.isPending && vote.variables.type === type,
    onPress: () => requireSignIn(() => castVote(type)),
  });

  return (
    <>
      <ButtonRow>
        <VoteButton {...getVoteProps('thank')} />
        <VoteButton {...getVoteProps('cleared')} />
      </ButtonRow>
      <ButtonRow>
        <VoteButton {...getVoteProps('flag')} />
        {hasPoster && (
          <Button
            label={t('block')}
            icon={UserX}
            variant="link"
            isLoading={block.isPending}
            onPress={() => requireSignIn(blockPoster)}
            testID="block-poster"
          />
        )}
      </ButtonRow>
    </>
  );
}

/** Works from the cached `incident` alone until its detail has loaded, as it must offline. */
export function IncidentActions({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const goBack = useGoBack();
  const isModerator = useProfile()?.role === 'moderator';
  const { data: detail } = useIncidentDetail(incident.id);
  const { ids: ownReportIds } = useStore(useApplication().community.ownReportIds);
  const isOwn = detail?.isOwn ?? ownReportIds.includes(incident.id);
  return (
    <Section variant="plain" testID="incident-actions">
      {isOwn && incident.status !== 'removed' && (
        <OwnReportActions incident={incident} onDeleted={goBack} />
      )}
      {!isOwn && incident.status === 'active' && (
        <VoteActions
          incidentId={incident.id}
          hasPoster={detail?.hasPoster ?? incident.source === 'community'}
          ownVotes={detail?.ownVotes ?? []}
        />
      )}
      {isModerator && (
        <Button
          label={t('review')}
          icon={ShieldCheck}
          variant="link"
          onPress={() => router.push(`/moderation/${incident.id}`)}
        />
      )}
    </Section>
  );
}
