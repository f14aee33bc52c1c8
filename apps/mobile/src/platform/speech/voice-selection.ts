import type { Language } from '@traffic/core/settings/settings';

interface VoiceDescription {
  /** A language tag, with hyphens or underscores. */
  language: string;
  /** A network voice is silent in a tunnel. */
  isLocal: boolean;
}

/** In order of preference. Hong Kong and Macau voices speak Cantonese, and never match. */
const LANGUAGE_TAG_PATTERNS: Record<Language, RegExp[]> = {
  'zh-TW': [/^(zh|cmn)[-_](hant[-_])?tw/i, /^(zh|cmn)(?![a-z]|.*[-_](hk|mo))/i],
  en: [/^en[-_]us/i, /^en(?![a-z])/i],
};

export const SPEECH_LOCALES: Record<Language, string> = { 'zh-TW': 'zh-TW', en: 'en-US' };

export function selectVoice<Voice extends VoiceDescription>(
  voices: Voice[],
  language: Language,
): Voice | undefined {
  const matchingVoices = LANGUAGE_TAG_PATTERNS[language].flatMap((pattern) =>
    voices.filter((voice) => pattern.test(voice.language)),
  );
  return matchingVoices.find((voice) => voice.isLocal) ?? matchingVoices[0];
}
