/** From Start to Stop: the stored state that survives a relaunch, and the location task. */
import { MINUTE_MS } from '@traffic/core/time/clock';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../../application/adapters';
import type { BaseServices } from '../../application/base-services';
import { createPersistedStore } from '../../application/persisted-store';
import { createSerialExecutor } from '../../application/serial-executor';
import { createTranslator } from '../../i18n/translator';
import { isLocationAvailable } from '../location/location-tracker';
import { translations } from './translations';

interface DrivingSessionState {
  /** Null without a driving session. */
  startedAt: number | null;
  /** The location task is not running, so alerts pause while the app is not visible. */
  isForegroundOnly: boolean;
  isPaused: boolean;
}

export interface DrivingSession {
  store: StoreApi<DrivingSessionState>;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

const storedSessionSchema = z.object({
  startedAt: z.number().nullable(),
  lastActiveAt: z.number(),
});

/** After a longer interruption the drive is over, and a launch must not start the GPS. */
const MAX_INTERRUPTION_MS = 30 * MINUTE_MS;
const ACTIVITY_WRITE_INTERVAL_MS = MINUTE_MS;

export async function createDrivingSession(
  { backgroundUpdates }: Adapters['location'],
  { clock, storage, settings, device, location, ticks, toasts }: BaseServices,
): Promise<DrivingSession> {
  const storedSession = await createPersistedStore({
    storage,
    key: 'driving-session',
    version: 1,
    schema: storedSessionSchema,
    initialState: { startedAt: null, lastActiveAt: 0 },
  });
  const canResume =
    settings.getState().disclaimerAccepted &&
    clock.now() - storedSession.getState().lastActiveAt < MAX_INTERRUPTION_MS;
  const store = createStore<DrivingSessionState>(() => ({
    startedAt: canResume ? storedSession.getState().startedAt : null,
    isForegroundOnly: false,
    isPaused: false,
  }));
  const isActive = () => store.getState().startedAt !== null;
  const getTranslator = () => createTranslator(translations, settings.getState().language);
  const runSerially = createSerialExecutor();
  let isTaskRunning = false;

  function setForegroundOnly(isForegroundOnly: boolean): void {
    store.setState({
      isForegroundOnly,
      isPaused: isForegroundOnly && !device.getState().isForeground,
    });
  }

  function synchronizeTask(): Promise<void> {
    return runSerially('synchronize the location task', async () => {
      const { permission, areServicesEnabled } = location.store.getState().access;
      isTaskRunning = false;
      try {
        if (isActive() && permission === 'always' && areServicesEnabled && backgroundUpdates) {
          const t = getTranslator();
          await backgroundUpdates.start({ title: t('serviceTitle'), body: t('serviceBody') });
          isTaskRunning = true;
        } else if (!isActive() || permission !== 'always') {
          // With services off the task stays registered, and delivers again when they return.
          await backgroundUpdates?.stop();
        }
      } catch (error) {
        // Android refuses a start in the background. A task left registered would relaunch the app.
        await backgroundUpdates?.stop();
        throw error;
      } finally {
        setForegroundOnly(isActive() && !isTaskRunning);
      }
    });
  }

  function setStartedAt(startedAt: number | null): Promise<void> {
    storedSession.setState({ startedAt, lastActiveAt: clock.now() });
    store.setState({ startedAt, isForegroundOnly: false, isPaused: false });
    return synchronizeTask();
  }

  location.store.subscribe(({ access }, previous) => {
    if (isActive() && access !== previous.access) void synchronizeTask();
  });
  device.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground || !store.getState().isForegroundOnly) return;
    setForegroundOnly(true);
    // Android starts a foreground service only while the app is visible.
    if (isForeground) void synchronizeTask();
  });
  ticks.subscribe((nowMs) => {
    // Swiping the app away ends Android's foreground service, with no event, but not this process.
    if (isTaskRunning && backgroundUpdates?.isThrottled?.()) void synchronizeTask();
    const elapsedMs = nowMs - storedSession.getState().lastActiveAt;
    if (isActive() && !store.getState().isPaused && elapsedMs >= ACTIVITY_WRITE_INTERVAL_MS) {
      storedSession.setState({ lastActiveAt: nowMs });
    }
  });
  // The task's registration outlives the process, so a launch either resumes or removes it.
  void synchronizeTask();

  return {
    store,
    async start() {
      const getAccess = () => location.store.getState().access;
      await location.refreshAccess();
      // Android reports an expired "Only this time" as denied, although it would prompt again.
      const { permission } = getAccess();
      if (permission === 'undetermined' || permission === 'denied')
        await location.requestPermissions();
      if (!isLocationAvailable(getAccess())) {
        toasts.showToast(getTranslator()('locationRequired'), 'error');
      } else if (!isActive()) {
        await setStartedAt(clock.now());
      }
    },
    stop: () => setStartedAt(null),
  };
}
