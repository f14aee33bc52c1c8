import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { IncidentDetail } from '@traffic/core/api/reports';
import { voteEndpoints, type VoteRequest } from '@traffic/core/api/votes';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { translations } from './translations';
import { getIncidentDetailKey } from './use-incident-detail';

/** A vote describes the road as it is now, so it is refused offline instead of being queued. */
export function useVote(id: string): UseMutationResult<IncidentDetail, Error, VoteRequest> {
  const t = useTranslations(translations);
  const { community, toasts } = useApplication();
  const { account, queryClient, stillThere } = community;
  const { formatError } = useFailureFormatters();
  return useMutation({
    mutationFn: (body: VoteRequest) =>
      account.callEndpoint(voteEndpoints.vote, { params: { id }, body }),
    async onSuccess(detail, { type }) {
      toasts.showToast(t(`${type}Toast`), 'success');
      stillThere.excludeIncident(id);
      const queryKey = getIncidentDetailKey(id, account.store.getState().profile?.id);
      // A read that started before the vote would overwrite its result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, detail);
    },
    onError: (error) => toasts.showToast(formatError(error), 'error'),
  });
}
