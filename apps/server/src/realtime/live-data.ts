/** Everything that a node serves from memory: incidents, section speeds and its own status. */
import { NO_SECTION_SPEEDS } from '@traffic/core/api/conditions';
import type { ResumePoint, ServerStatus } from '@traffic/core/api/realtime';
import { compareSectionSpeeds } from '@traffic/core/realtime/section-speed-changes';
import { readSectionSpeeds } from '../conditions/section-speed-repository.ts';
import { getFeedUpdatedAt } from '../feed/feed-state-repository.ts';
import { createActiveIncidents } from '../incidents/active-incidents.ts';
import type { ServerContext } from '../server-context.ts';
import {
  compareViews,
  isIncidentInView,
  listChangedAreas,
  listViewAreas,
  type IncidentView,
  type ViewDifference,
} from './incident-view.ts';
import type { OutgoingSnapshot } from './message-encoding.ts';
import type { SubscriptionHub } from './subscription-hub.ts';

export interface LiveData {
  getStatus(): ServerStatus;
  listIncidentsInBox(view: IncidentView, resume: ResumePoint | undefined): OutgoingSnapshot;
  getViewChanges(previous: IncidentView, next: IncidentView): ViewDifference & { version: number };
  /** Each of these publishes what has changed to the subscribers. */
  refreshIncidents: () => Promise<void>;
  refreshSectionSpeeds: () => Promise<void>;
  refreshFeedStatus: () => Promise<void>;
  setStale(isStale: boolean): void;
}

export function createLiveData({ database, clock }: ServerContext, hub: SubscriptionHub): LiveData {
  const activeIncidents = createActiveIncidents(database, clock);
  let sectionSpeeds = NO_SECTION_SPEEDS;
  let status: Omit<ServerStatus, 'sentAt'> = { feedUpdatedAt: null, isStale: false };
  const getStatus = (): ServerStatus => ({ sentAt: Math.round(clock.now()), ...status });

  function updateStatus<Key extends keyof typeof status>(key: Key, value: ServerStatus[Key]): void {
    if (status[key] === value) return;
    status = { ...status, [key]: value };
    hub.broadcastMessage({ type: 'status', status: getStatus() });
  }

  function listIncidentsInBox(view: IncidentView, resume?: ResumePoint): OutgoingSnapshot {
    const version = activeIncidents.getVersion();
    const nowMs = clock.now();
    // A client that is ahead of this node may hold changes that the node would not send again.
    const resumeVersion = resume && resume.version <= version ? resume.version : -1;
    const resumeView = { ...view, boxes: resume?.boxes ?? [] };
    const incidents = [];
    const unchangedIds = [];
    for (const incident of activeIncidents.findCandidates(listViewAreas(view))) {
      if (!isIncidentInView(incident, view) || incident.expiresAt <= nowMs) continue;
      const isUnchanged =
        incident.version <= resumeVersion && isIncidentInView(incident, resumeView);
      if (isUnchanged) unchangedIds.push(incident.id);
      else incidents.push(incident);
    }
    return {
      version,
      status: getStatus(),
      incidents,
      unchangedIds,
      sectionSpeeds: view.topics.includes('section_speeds') ? sectionSpeeds : undefined,
    };
  }

  return {
    getStatus,
    listIncidentsInBox,
    getViewChanges: (previousView, nextView) => ({
      version: activeIncidents.getVersion(),
      ...compareViews(
        activeIncidents.findCandidates(listChangedAreas(previousView, nextView)),
        previousView,
        nextView,
      ),
    }),
    refreshIncidents: () =>
      activeIncidents.refresh((changes) =>
        hub.publishChanges(activeIncidents.getVersion(), changes),
      ),
    async refreshSectionSpeeds() {
      const nextSpeeds = await readSectionSpeeds(database);
      const changes = compareSectionSpeeds(sectionSpeeds, nextSpeeds);
      sectionSpeeds = nextSpeeds;
      if (changes) {
        hub.broadcastMessage({ type: 'section_speed_changes', ...changes }, 'section_speeds');
      }
    },
    refreshFeedStatus: async () => updateStatus('feedUpdatedAt', await getFeedUpdatedAt(database)),
    setStale: (isStale) => updateStatus('isStale', isStale),
  };
}
