import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { reportEndpoints, type IncidentDetail } from '@traffic/core/api/reports';
import { useApplication } from '../../application/application-provider';
import { useProfile } from '../account/use-profile';
import { getQueryKey } from '../community/use-endpoint';

export function getIncidentDetailKey(id: string, userId: string | undefined): QueryKey {
  return getQueryKey(reportEndpoints.getIncident, { id }, userId);
}

export function useIncidentDetail(id: string): UseQueryResult<IncidentDetail> {
  const { callEndpoint } = useApplication().community.account;
  return useQuery({
    queryKey: getIncidentDetailKey(id, useProfile()?.id),
    queryFn: () => callEndpoint(reportEndpoints.getIncident, { params: { id } }),
    // Keeps the screen mounted through a sign-in, so that the action that required it resumes.
    placeholderData: (previous) => (previous?.incident.id === id ? previous : undefined),
  });
}
