/** Turns changes in the app's stores and services into alert engine events. */
import type { AlertInputs } from '@traffic/core/alerts/alert-events';
import { SECOND_MS } from '@traffic/core/time/clock';
import { shallow } from 'zustand/shallow';
import type { DispatchEvent } from './alert-runner';
import type { DrivingContext } from './driving-service';

function readAlertInputs(context: DrivingContext): AlertInputs {
  const { adapters, settings, device, incidentSync, conditions } = context;
  const { incidents, sectionSpeeds, serverClockOffsetMs, lastDataAt } =
    incidentSync.store.getState();
  const mayPauseTimers = adapters.location.backgroundUpdates?.mayPauseTimers ?? false;
  return {
    ...conditions.store.getState(),
    settings: settings.getState(),
    incidents,
    sectionSpeeds,
    serverClockOffsetMs,
    lastDataAt,
    audioLeadMs: adapters.audioFocus?.leadTimeMs ?? 0,
    areTimersRunning: device.getState().isForeground || !mayPauseTimers,
  };
}

function forwardStores(context: DrivingContext, dispatchEvent: DispatchEvent): void {
  const { settings, device, incidentSync, conditions } = context;
  let previousInputs: AlertInputs | null = null;

  function dispatchInputs(): void {
    const inputs = readAlertInputs(context);
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    dispatchEvent({ type: 'inputs_changed', inputs });
  }

  for (const store of [settings, device, incidentSync.store, conditions.store]) {
    store.subscribe(dispatchInputs);
  }
  dispatchInputs();
}

function forwardFixesAndTicks(
  { clock, location, ticks }: DrivingContext,
  dispatchEvent: DispatchEvent,
): void {
  // The watch starts before the stored state has loaded, and a stationary device sends one fix.
  const { fix } = location.store.getState();
  if (fix) dispatchEvent({ type: 'fixes_received', fixes: [fix] });

  let lastDeliveryAt = -Infinity;
  location.fixBatches.subscribe((fixes) => {
    lastDeliveryAt = clock.now();
    dispatchEvent({ type: 'fixes_received', fixes });
  });
  ticks.subscribe((nowMs) => {
    // A delivery of fixes does all that a tick does.
    if (Math.abs(nowMs - lastDeliveryAt) >= SECOND_MS) dispatchEvent({ type: 'tick' });
  });
}

function forwardSession({ session }: DrivingContext, dispatchEvent: DispatchEvent): void {
  let previousStartedAt: number | null = null;

  function dispatchSession(): void {
    const { startedAt } = session.store.getState();
    if (startedAt === previousStartedAt) return;
    previousStartedAt = startedAt;
    dispatchEvent(
      startedAt === null ? { type: 'session_stopped' } : { type: 'session_started', startedAt },
    );
  }

  session.store.subscribe(dispatchSession);
  dispatchSession();
}

export function connectAlertInputs(context: DrivingContext, dispatchEvent: DispatchEvent): void {
  const { loadedTiles, datasetChanges } = context.roadTiles;
  loadedTiles.subscribe((tile) => dispatchEvent({ type: 'road_tile_loaded', tile }));
  datasetChanges.subscribe(() => dispatchEvent({ type: 'dataset_changed' }));
  forwardStores(context, dispatchEvent);
  forwardSession(context, dispatchEvent);
  forwardFixesAndTicks(context, dispatchEvent);
}
