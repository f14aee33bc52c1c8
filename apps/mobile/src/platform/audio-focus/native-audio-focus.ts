/** expo-speech neither activates the iOS audio session nor requests Android's audio focus. */
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import chimeAsset from '../../../assets/chime.wav';
import type { AudioFocus } from './audio-focus';

/** The length of chime.wav. A sleeping Bluetooth output drops up to 2 s of audio. */
const CHIME_DURATION_MS = 2000;

export function createNativeAudioFocus(): AudioFocus {
  let player: AudioPlayer | null = null;
  let onChimeFinished: (() => void) | null = null;

  function createChimePlayer(): AudioPlayer {
    // Without keepAudioSessionActive, ducking would end with the chime, before the speech.
    const chimePlayer = createAudioPlayer(chimeAsset, { keepAudioSessionActive: true });
    chimePlayer.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) onChimeFinished?.();
    });
    return chimePlayer;
  }

  return {
    leadTimeMs: CHIME_DURATION_MS,
    async acquire(volume) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      await setIsAudioActiveAsync(true);
      player ??= createChimePlayer();
      player.volume = volume;
      await player.seekTo(0);
      const chimeFinished = new Promise<void>((resolve) => (onChimeFinished = resolve));
      player.play();
      await chimeFinished;
    },
    release() {
      onChimeFinished = null;
      return setIsAudioActiveAsync(false);
    },
  };
}
