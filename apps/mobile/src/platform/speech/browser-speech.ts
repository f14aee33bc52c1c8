/** Calls the Web Speech API directly: expo-speech waits forever for a browser that has no voices. */
import type { Language } from '@traffic/core/settings/settings';
import type { SpeechEngine } from './speech-engine';
import { selectVoice, SPEECH_LOCALES } from './voice-selection';

function hasBrowserVoice(language: Language): boolean {
  const voices = speechSynthesis
    .getVoices()
    .map((voice) => ({ language: voice.lang, isLocal: voice.localService }));
  // The list is empty until the browser has loaded it.
  return voices.length === 0 || selectVoice(voices, language) !== undefined;
}

export function createBrowserSpeechEngine(): SpeechEngine {
  // Android's WebView, in which messaging apps open links, has no speech synthesis.
  const isSupported = 'speechSynthesis' in globalThis;
  return {
    speak: ({ text, language, volume }) =>
      new Promise((resolve, reject) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = SPEECH_LOCALES[language];
        utterance.volume = volume;
        utterance.onend = () => resolve();
        utterance.onerror = ({ error }) => {
          if (error === 'canceled' || error === 'interrupted') resolve();
          else reject(new Error(`Speech synthesis failed with "${error}".`));
        };
        speechSynthesis.speak(utterance);
      }),
    stop() {
      if (isSupported) speechSynthesis.cancel();
      return Promise.resolve();
    },
    hasVoice: (language) => Promise.resolve(isSupported && hasBrowserVoice(language)),
  };
}
