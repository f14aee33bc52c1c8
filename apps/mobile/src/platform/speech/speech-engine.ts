import type { Language } from '@traffic/core/settings/settings';

export interface SpeechRequest {
  text: string;
  language: Language;
  /** From 0 to 1. */
  volume: number;
}

export interface SpeechEngine {
  /** Resolves when the utterance ends or is stopped. A platform may never settle it. */
  speak(request: SpeechRequest): Promise<void>;
  stop(): Promise<void>;
  /**
   * False when the device lists its voices and none of them speaks `language`. Call it on each
   * return to the foreground: it also restarts an engine that has shut down.
   */
  hasVoice(language: Language): Promise<boolean>;
}
