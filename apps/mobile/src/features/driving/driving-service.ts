/** Connects the alert engine to the device. It runs with or without a driving session or a screen. */
import { createAlertState } from '@traffic/core/alerts/alert-state';
import type { AlertView } from '@traffic/core/alerts/alert-view';
import { announcedLogSchema, type AnnouncedLog } from '@traffic/core/alerts/announced-log';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../../application/adapters';
import type { BaseServices } from '../../application/base-services';
import { createPersistedStore } from '../../application/persisted-store';
import type { ConditionsService } from '../conditions/conditions-service';
import type { IncidentSync } from '../incident-sync/incident-sync';
import {
  createLiveActivityController,
  type LiveActivityController,
} from '../live-activity/live-activity-controller';
import { createRoadTileLoader, type RoadTileLoader } from '../road-tiles/road-tile-loader';
import type { VoiceService } from '../voice/voice-service';
import type { StillThereService } from '../votes/still-there-service';
import { createEffectHandler } from './alert-effects';
import { connectAlertInputs } from './alert-inputs';
import { createAlertRunner } from './alert-runner';
import { watchBattery } from './battery-watcher';
import { createDrivingSession, type DrivingSession } from './driving-session';
import { createSessionNotifications, type SessionNotifications } from './session-notifications';
import { keepScreenAwakeWhileDriving } from './session-wake-lock';

export interface DrivingService {
  store: StoreApi<{ view: AlertView; isSessionActive: boolean; isForegroundOnly: boolean }>;
  battery: StoreApi<{ needsCharger: boolean }>;
  startSession: () => Promise<void>;
  stopSession: () => Promise<void>;
}

interface DrivingDependencies extends BaseServices {
  incidentSync: IncidentSync;
  conditions: ConditionsService;
  voice: VoiceService;
  stillThere: StillThereService;
}

/** The sources of the engine's events and the targets of its effects. */
export interface DrivingContext extends DrivingDependencies {
  adapters: Adapters;
  session: DrivingSession;
  roadTiles: RoadTileLoader;
  announcedLogStore: StoreApi<{ announcedLog: AnnouncedLog }>;
  liveActivity: LiveActivityController | null;
  notifications: SessionNotifications;
}

async function createDrivingContext(
  adapters: Adapters,
  dependencies: DrivingDependencies,
): Promise<DrivingContext> {
  const [session, roadTiles, announcedLogStore] = await Promise.all([
    createDrivingSession(adapters.location, dependencies),
    createRoadTileLoader(adapters.tileStorage, dependencies),
    createPersistedStore({
      storage: dependencies.storage,
      key: 'announced-log',
      version: 1,
      schema: z.object({ announcedLog: announcedLogSchema }),
      initialState: { announcedLog: [] },
    }),
  ]);
  return {
    ...dependencies,
    adapters,
    session,
    roadTiles,
    announcedLogStore,
    liveActivity:
      adapters.liveActivity &&
      createLiveActivityController(adapters.liveActivity, session, dependencies),
    notifications: createSessionNotifications(adapters.localNotifier, session, dependencies),
  };
}

export async function createDrivingService(
  adapters: Adapters,
  dependencies: DrivingDependencies,
): Promise<DrivingService> {
  const context = await createDrivingContext(adapters, dependencies);
  const { session, settings, announcedLogStore, incidentSync } = context;
  const alertState = createAlertState(
    settings.getState(),
    announcedLogStore.getState().announcedLog,
  );

  function readSessionFlags() {
    const { startedAt, isForegroundOnly } = session.store.getState();
    return { isSessionActive: startedAt !== null, isForegroundOnly };
  }
  const store = createStore(() => ({ view: alertState.view, ...readSessionFlags() }));
  session.store.subscribe(() => store.setState(readSessionFlags()));

  keepScreenAwakeWhileDriving(adapters.screenWakeLock, session, context.device);

  const { dispatchEvent, effects, views } = createAlertRunner(alertState, context.clock);
  effects.subscribe(createEffectHandler(context, dispatchEvent));
  views.subscribe((view) => {
    incidentSync.setVehicleBox(view.vehicleBox);
    store.setState({ view });
  });
  connectAlertInputs(context, dispatchEvent);

  return {
    store,
    battery: watchBattery(adapters.battery, context),
    startSession: session.start,
    stopSession: session.stop,
  };
}
