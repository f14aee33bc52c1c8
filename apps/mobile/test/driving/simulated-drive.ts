import type { LocationFix } from '@traffic/core/roads/location-fix';
import { createTestApplication } from '../support/test-application';
import { createFakeServer, getStreetPosition } from './fake-server';

export const CHIME_DURATION_MS = 2000;
const UTTERANCE_DURATION_MS = 4000;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Moves north along the fake server's street, on Jest's fake timers. */
export function createVehicle(deliverFix: (fix: LocationFix) => unknown) {
  async function moveVehicle(speedMps: number, intervalS: number) {
    await jest.advanceTimersByTimeAsync(intervalS * 1000);
    vehicle.offsetM += speedMps * intervalS;
    const heading = speedMps > 0 ? 0 : null;
    deliverFix({
      ...getStreetPosition(vehicle.offsetM),
      timeMs: Date.now(),
      speedMps,
      heading,
      accuracyM: 5,
    });
    await jest.advanceTimersByTimeAsync(0);
  }
  const vehicle = {
    offsetM: 0,
    async driveTo(endOffsetM: number, speedKmh = 72) {
      while (vehicle.offsetM < endOffsetM) await moveVehicle(speedKmh / 3.6, 1);
    },
    async standStill(durationS: number, intervalS = 1) {
      for (let timeS = 0; timeS < durationS; timeS += intervalS) await moveVehicle(0, intervalS);
    },
  };
  return vehicle;
}

/** Starts a driving session in the whole application, with a chime and speech that take time. */
export async function startDrive({ incidents = [], overrides = {} } = {}) {
  jest.useFakeTimers();
  const server = createFakeServer(incidents);
  const { application, adapters } = await createTestApplication({
    ...server.adapters,
    ...overrides,
  });
  const vehicle = createVehicle((fix) => drive.application.location.receiveFixes([fix]));
  const utterances: { text: string; offsetM: number; startedAt: number }[] = [];
  adapters.audioFocus.leadTimeMs = CHIME_DURATION_MS;
  adapters.audioFocus.acquire.mockImplementation(() => waitForDuration(CHIME_DURATION_MS));
  adapters.speech.speak.mockImplementation(({ text }) => {
    utterances.push({ text, offsetM: vehicle.offsetM, startedAt: Date.now() });
    return waitForDuration(UTTERANCE_DURATION_MS);
  });

  const drive = {
    application,
    adapters,
    server,
    vehicle,
    utterances,
    listTexts: () => utterances.map(({ text }) => text),
    async relaunch(interruptionMs = 0) {
      drive.application.dispose();
      jest.clearAllTimers();
      jest.setSystemTime(drive.application.location.store.getState().fix.timeMs + interruptionMs);
      drive.application = (await createTestApplication(adapters)).application;
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  await application.driving.startSession();
  return drive;
}
