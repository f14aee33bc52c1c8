/** Speech output. The alert engine decides what to say and when. */
import { formatSpokenDistance } from '@traffic/core/incidents/distance-text';
import { SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../../application/adapters';
import type { BaseServices } from '../../application/base-services';
import { logFailure } from '../../application/log-failure';
import { createTranslator } from '../../i18n/translator';
import type { SpeechRequest } from '../../platform/speech/speech-engine';
import { createAudioLeases, type RequestAudioLease } from './audio-leases';
import { translations } from './translations';

export interface VoiceService {
  store: StoreApi<{ isVoiceMissing: boolean; hasSpeechFailed: boolean; isSamplePlaying: boolean }>;
  requestAudioLease: RequestAudioLease;
  /** Never rejects: a failure sets `hasSpeechFailed`. */
  speak: (request: SpeechRequest) => Promise<void>;
  cancelSpeech: () => void;
  playSample: () => Promise<void>;
}

const SAMPLE_DISTANCE_M = 300;
const SAMPLE_TIMEOUT_MS = 15 * SECOND_MS;

const grantLeaseImmediately: RequestAudioLease = (onReady) => {
  onReady();
  return () => {};
};

export function createVoiceService(
  { speech, audioFocus }: Pick<Adapters, 'speech' | 'audioFocus'>,
  services: Pick<BaseServices, 'clock' | 'ticks' | 'settings' | 'device' | 'toasts'>,
): VoiceService {
  const { clock, ticks, settings, device, toasts } = services;
  const store = createStore(() => ({
    isVoiceMissing: false,
    hasSpeechFailed: false,
    isSamplePlaying: false,
  }));
  const requestAudioLease = audioFocus
    ? createAudioLeases(audioFocus, services)
    : grantLeaseImmediately;

  function checkVoice(): void {
    speech
      .hasVoice(settings.getState().language)
      .then((hasVoice) => store.setState({ isVoiceMissing: !hasVoice }))
      .catch(logFailure('list the voices'));
  }

  async function speak(request: SpeechRequest): Promise<void> {
    const hasSpeechFailed = await speech.speak(request).then(
      () => false,
      () => true,
    );
    store.setState({ hasSpeechFailed });
  }

  async function playSample(): Promise<void> {
    if (store.getState().isSamplePlaying) return;
    store.setState({ isSamplePlaying: true });
    const { language, units, voiceVolume } = settings.getState();
    const t = createTranslator(translations, language);
    const distance = formatSpokenDistance(SAMPLE_DISTANCE_M, { language, units });
    const request = { text: t('sample', { distance }), language, volume: voiceVolume };
    const deadlineAt = clock.now() + SAMPLE_TIMEOUT_MS;

    const disposers: (() => void)[] = [];
    const hasTimedOut = await new Promise<boolean>((resolve) =>
      disposers.push(
        ticks.subscribe((nowMs) => nowMs >= deadlineAt && resolve(true)),
        requestAudioLease(() => void speak(request).then(() => resolve(false))),
      ),
    );
    disposers.forEach((dispose) => dispose());
    store.setState({ isSamplePlaying: false });
    if (hasTimedOut || store.getState().hasSpeechFailed) {
      toasts.showToast(t('sampleFailed'), 'error');
    }
  }

  checkVoice();
  settings.subscribe(({ language }, previous) => language !== previous.language && checkVoice());
  // The user may have left the app to install a voice.
  device.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground) checkVoice();
  });

  return {
    store,
    requestAudioLease,
    speak,
    cancelSpeech: () => void speech.stop().catch(logFailure('stop the speech')),
    playSample,
  };
}
