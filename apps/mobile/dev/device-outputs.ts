/** Records what a phone would speak and show outside the app. */
import { createStore, type StoreApi } from 'zustand';
import type {
  LiveActivityPresenter,
  LiveActivityView,
} from '../src/platform/live-activity/live-activity-presenter';
import type { SpeechEngine } from '../src/platform/speech/speech-engine';

export type DeviceOutputs = StoreApi<{
  transcript: { spokenAt: number; text: string }[];
  liveActivity: LiveActivityView | null;
}>;

declare global {
  interface Window {
    /** Read by the simulator page and by browser tests. */
    deviceOutputs?: DeviceOutputs;
  }
}

/** The app's frame and the simulator page around it share one store, on the top window. */
export function getDeviceOutputs(): DeviceOutputs {
  window.parent.deviceOutputs ??= createStore<ReturnType<DeviceOutputs['getState']>>(() => ({
    transcript: [],
    liveActivity: null,
  }));
  return window.parent.deviceOutputs;
}

/** Writes each utterance to the transcript, and also speaks it where the browser has a voice. */
export function createTranscribingSpeech(
  speech: SpeechEngine,
  outputs: DeviceOutputs,
): SpeechEngine {
  return {
    ...speech,
    async speak(request) {
      outputs.setState(({ transcript }) => ({
        transcript: [...transcript, { spokenAt: Date.now(), text: request.text }],
      }));
      if (speechSynthesis.getVoices().length > 0) await speech.speak(request);
    },
  };
}

export function createFakeLiveActivity(outputs: DeviceOutputs): LiveActivityPresenter {
  function showView(liveActivity: LiveActivityView | null): Promise<void> {
    outputs.setState({ liveActivity });
    return Promise.resolve();
  }
  return { start: showView, update: showView, end: () => showView(null) };
}
