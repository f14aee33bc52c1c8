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
  let releaseCount = 0;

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
      // Continuing after a release would duck other audio with nothing left to restore it.
      const initialReleaseCount = releaseCount;
      const isAbandoned = () => releaseCount !== initialReleaseCount;
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      if (isAbandoned()) return;
      await setIsAudioActiveAsync(true);
      player ??= createChimePlayer();
      player.volume = volume;
      // On Android, seeking a finished player would restart it before it has the focus.
      player.pause();
      await player.seekTo(0);
      if (isAbandoned()) return;
      const chimeFinished = new Promise<void>((resolve) => (onChimeFinished = resolve));
      player.play();
      await chimeFinished;
    },
    release() {
      releaseCount++;
      onChimeFinished = null;
      return setIsAudioActiveAsync(false);
    },
  };
}
