import type { Language } from '@traffic/core/settings/settings';
import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechEngine } from './speech-engine';
import { selectVoice, SPEECH_LOCALES } from './voice-selection';

function findVoiceIdentifier(voices: Speech.Voice[], language: Language): string | undefined {
  // expo-speech omits Android's network flag. Google's engine also states it in the identifier.
  const descriptions = voices.map((voice) => ({
    ...voice,
    isLocal: !voice.identifier.endsWith('-network'),
  }));
  return selectVoice(descriptions, language)?.identifier;
}

export function createNativeSpeechEngine(): SpeechEngine {
  let voices: Speech.Voice[] | null = null;

  /** iOS selects the user's preferred voice from the locale. Android ignores one with a region. */
  async function getVoiceOptions(language: Language): Promise<Speech.SpeechOptions> {
    if (Platform.OS === 'ios') return { language: SPEECH_LOCALES[language] };
    voices ??= await Speech.getAvailableVoicesAsync().catch(() => []);
    return { language: language.split('-')[0], voice: findVoiceIdentifier(voices, language) };
  }

  /**
   * On Android, expo-speech shuts its engine down with the activity and never creates another, so an
   * app that is swiped away and reopened in the same process is silent. Only a reload creates a new
   * module. The dead engine cannot list its voices; one that never could must not cause a loop.
   */
  async function restartEngine(error: unknown): Promise<never> {
    if (Platform.OS === 'android' && voices?.length)
      await reloadAppAsync('Speech engine shut down');
    throw error;
  }

  return {
    async speak({ text, language, volume }) {
      const voiceOptions = await getVoiceOptions(language);
      await new Promise<void>((resolve, reject) =>
        Speech.speak(text, {
          ...voiceOptions,
          volume,
          useApplicationAudioSession: true,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        }),
      );
    },
    stop: Speech.stop,
    async hasVoice(language) {
      voices = await Speech.getAvailableVoicesAsync().catch(restartEngine);
      return findVoiceIdentifier(voices, language) !== undefined;
    },
  };
}
