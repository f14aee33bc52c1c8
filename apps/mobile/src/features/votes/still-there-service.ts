/**
 * Decides when to ask "Still there?". It asks the server nothing, because a request made as the
 * vehicle passes an incident would reveal where the user is.
 */
import type { Incident } from '@traffic/core/api/incident';
import { SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import type { AccountService } from '../account/account-service';

const PROMPT_DURATION_MS = 10 * SECOND_MS;

interface StillThereState {
  prompt: { incident: Incident; dismissAt: number } | null;
}

export interface StillThereService {
  store: StoreApi<StillThereState>;
  /** Call with each incident that the vehicle passes. */
  offerPrompt: (incident: Incident) => void;
  dismissPrompt: () => void;
  /** Never asks about this incident, which the user has reported or voted on. */
  excludeIncident: (incidentId: string) => void;
}

export function createStillThereService(
  { clock, ticks, settings, device }: Pick<BaseServices, 'clock' | 'ticks' | 'settings' | 'device'>,
  account: Pick<AccountService, 'store'>,
): StillThereService {
  const store = createStore<StillThereState>(() => ({ prompt: null }));
  const excludedIds = new Set<string>();
  const dismissPrompt = () => store.setState({ prompt: null });

  ticks.subscribe((nowMs) => {
    const { prompt } = store.getState();
    if (prompt && nowMs >= prompt.dismissAt) dismissPrompt();
  });

  return {
    store,
    dismissPrompt,
    excludeIncident: (incidentId) => void excludedIds.add(incidentId),
    offerPrompt(incident) {
      const { profile } = account.store.getState();
      const { isOnline, isForeground } = device.getState();
      const canVote = profile !== null && !profile.isSuspended && isOnline && isForeground;
      const isEligible = incident.source === 'community' && !excludedIds.has(incident.id);
      if (!canVote || !isEligible || !settings.getState().stillTherePromptOn) return;
      excludedIds.add(incident.id);
      store.setState({ prompt: { incident, dismissAt: clock.now() + PROMPT_DURATION_MS } });
    },
  };
}
