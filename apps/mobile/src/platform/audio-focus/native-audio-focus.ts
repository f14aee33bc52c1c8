/** expo-speech neither activates the iOS audio session nor requests Android's audio focus. */
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import chimeAsset from '../../../assets/chime.wav';
import type { AudioFocus } from './audio-focus';

/** The length of chime.wav. A sleeping Bluetooth output drops up to 2 s of audio. */
const CHIME_DURATION_MS = 2000;

export function createNativeAudioFocus(): AudioFocus {
  let player: AudioPlayer | null = null;
  let generation = 0;

  /** An Android player holds a media session, which would receive the car's Play button. */
  function discardPlayer(): void {
    generation++;
    player?.release();
    player = null;
  }

  return {
    leadTimeMs: CHIME_DURATION_MS,
    async acquire(volume) {
      discardPlayer();
      // Continuing after a release would duck other audio with nothing left to restore it.
      const initialGeneration = generation;
      const isAbandoned = () => generation !== initialGeneration;
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      if (isAbandoned()) return;
      await setIsAudioActiveAsync(true);
      if (isAbandoned()) return;
      await new Promise<void>((resolve) => {
        // Without keepAudioSessionActive, ducking would end with the chime, before the speech.
        player = createAudioPlayer(chimeAsset, { keepAudioSessionActive: true });
        player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
          if (didJustFinish) resolve();
        });
        player.volume = volume;
        player.play();
      });
    },
    // Android's `play` reports no refusal. A finished or failed player is no longer loaded there.
    isWithheld: () =>
      Platform.OS === 'android' && player !== null && player.isLoaded && !player.playing,
    release() {
      discardPlayer();
      return setIsAudioActiveAsync(false);
    },
  };
}
