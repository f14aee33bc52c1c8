import { reloadAppAsync } from 'expo';
import { createNativeAudioFocus } from '../../src/platform/audio-focus/native-audio-focus';
import { createNativeSpeechEngine } from '../../src/platform/speech/native-speech';
import { nativeState, speech } from '../driving/fake-native-modules';
import { createTestApplication } from '../support/test-application';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-audio', () => require('../driving/fake-native-modules').audio);
jest.mock('expo-speech', () => require('../driving/fake-native-modules').speech);

beforeEach(() => jest.useFakeTimers());

test('speech waits for the end of a phone call', async () => {
  const { application } = await createTestApplication({ audioFocus: createNativeAudioFocus() });
  const onReady = jest.fn();
  nativeState.isInPhoneCall = true;
  application.voice.requestAudioLease(onReady);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onReady).not.toHaveBeenCalled();

  nativeState.isInPhoneCall = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(onReady).toHaveBeenCalledTimes(1);
  expect(nativeState.audioPlayerCount).toBe(1);
});

test('an engine that shut down with the activity causes one reload, and no loop', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { adapters } = await createTestApplication({ speech: createNativeSpeechEngine() });
  adapters.appState.setForeground(false);
  speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  adapters.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await createTestApplication({ speech: createNativeSpeechEngine() });
  await jest.advanceTimersByTimeAsync(0);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});
