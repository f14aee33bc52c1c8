/** The composition root. The screens and the background task share one `Application`. */
import {
  createCommunityServices,
  type CommunityServices,
} from '../features/community/community-services';
import {
  createConditionsService,
  type ConditionsService,
} from '../features/conditions/conditions-service';
import { createDrivingService, type DrivingService } from '../features/driving/driving-service';
import { createIncidentSync, type IncidentSync } from '../features/incident-sync/incident-sync';
import { createVoiceService, type VoiceService } from '../features/voice/voice-service';
import type { Adapters } from './adapters';
import { createBaseServices, type BaseServices } from './base-services';

export interface Application extends BaseServices, Pick<Adapters, 'localNotifier'> {
  incidentSync: IncidentSync;
  conditions: ConditionsService;
  community: CommunityServices;
  voice: VoiceService;
  driving: DrivingService;
  /** Stops every timer, watch and connection. */
  dispose: () => void;
}

/** Resolves once the stored state is loaded and the services run. Awaits no network request. */
export async function createApplication(adapters: Adapters): Promise<Application> {
  const disposers: (() => void)[] = [];
  const base = await createBaseServices(adapters, (disposer) => disposers.push(disposer));
  const [incidentSync, conditions] = await Promise.all([
    createIncidentSync(base),
    createConditionsService(base),
  ]);
  const community = await createCommunityServices({ ...base, incidentSync }, adapters);
  const voice = createVoiceService(adapters, base);
  const driving = await createDrivingService(adapters, {
    ...base,
    incidentSync,
    conditions,
    voice,
    stillThere: community.stillThere,
  });

  return {
    ...base,
    localNotifier: adapters.localNotifier,
    incidentSync,
    conditions,
    community,
    voice,
    driving,
    dispose: () => disposers.splice(0).forEach((disposer) => disposer()),
  };
}
