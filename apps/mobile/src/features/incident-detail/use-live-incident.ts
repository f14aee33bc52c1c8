import { ApiError } from '@traffic/core/api/errors';
import type { Incident } from '@traffic/core/api/incident';
import { getBoxAround } from '@traffic/core/geo/geometry';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useIncidentDetail } from '../votes/use-incident-detail';

type LiveIncident =
  | { status: 'loading' | 'not_found' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; incident: Incident; photoUrl: string | null };

/**
 * Prefers the subscription's copy, which is live and exists offline. The detail request covers an
 * incident outside the subscription, and explains why one has left it.
 */
export function useLiveIncident(id: string): LiveIncident {
  const { incidentSync, httpClient } = useApplication();
  const { data: detail, error, refetch, isFetching } = useIncidentDetail(id);
  const syncedIncident = useStore(
    incidentSync.store,
    (state) =>
      state.incidents.find((incident) => incident.id === id) ??
      state.textOnlyIncidents.find((incident) => incident.id === id),
  );
  const isSynced = syncedIncident !== undefined;

  const wasSynced = useRef(isSynced);
  useEffect(() => {
    if (wasSynced.current && !isSynced) void refetch();
    wasSynced.current = isSynced;
  }, [isSynced, refetch]);

  const fetchedIncident = detail?.incident;
  useEffect(() => {
    if (isSynced || isFetching || error || fetchedIncident?.status !== 'active') return;
    if (fetchedIncident.lat !== null) incidentSync.setBrowsedBox(getBoxAround(fetchedIncident, 1));
  }, [isSynced, isFetching, error, fetchedIncident, incidentSync]);

  const isMissing =
    error instanceof ApiError && ['not_found', 'invalid_request'].includes(error.code);
  if (isMissing && !isSynced) return { status: 'not_found' };
  const incident = syncedIncident ?? fetchedIncident;
  if (incident) {
    const photoUrl = detail?.photoPath ? httpClient.getUrl(detail.photoPath) : null;
    return { status: 'loaded', incident, photoUrl };
  }
  return isFetching ? { status: 'loading' } : { status: 'failed', retry: () => void refetch() };
}
