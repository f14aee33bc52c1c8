import type { Adapters } from '../src/application/adapters';
import { createAdapters } from '../src/application/create-adapters';
import { readDevConfiguration } from './dev-configuration';
import {
  createFakeLiveActivity,
  createTranscribingSpeech,
  getDeviceOutputs,
} from './device-outputs';
import { createFakeAdProvider } from './fake-ads';
import { addBackgroundUpdates } from './fake-background-location';

/** The browser's real adapters, with fakes for what only a phone has. */
export function createDevAdapters(): Adapters {
  const adapters = createAdapters();
  const outputs = getDeviceOutputs();
  return {
    ...adapters,
    configuration: readDevConfiguration(),
    location: addBackgroundUpdates(window.parent.driveSimulator?.location ?? adapters.location),
    speech: createTranscribingSpeech(adapters.speech, outputs),
    liveActivity: createFakeLiveActivity(outputs),
    ads: createFakeAdProvider(),
  };
}
