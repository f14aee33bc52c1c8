import { createNativeAudioFocus } from '../../src/platform/audio-focus/native-audio-focus';
import { selectVoice } from '../../src/platform/speech/voice-selection';
import { nativeState } from '../driving/fake-native-modules';
import { createTestApplication } from '../support/test-application';

jest.mock('expo-audio', () => require('../driving/fake-native-modules').audio);

beforeEach(() => jest.useFakeTimers());

test.each([
  [['zh-HK', 'zh-CN', 'zh_TW'], 'zh-TW', 'zh_TW'],
  [['zh-HK', 'zh-CN'], 'zh-TW', 'zh-CN'],
  [['zh-Hant-HK', 'yue-HK', 'en-US'], 'zh-TW', undefined],
  [['zh-TW', 'en-GB'], 'en', 'en-GB'],
])('of the voices %j, %s selects %s', (languageTags, language, expectedTag) => {
  const voices = languageTags.map((tag) => ({ language: tag, isLocal: true }));
  expect(selectVoice(voices, language)?.language).toBe(expectedTag);
});

test('the voice test does not end the ducking of an alert', async () => {
  const { application, adapters } = await createTestApplication();
  const endAlertLease = application.voice.requestAudioLease(() => {});
  await application.voice.playSample();
  expect(adapters.audioFocus.release).not.toHaveBeenCalled();
  endAlertLease();
  expect(adapters.audioFocus.acquire).toHaveBeenCalledTimes(1);
  expect(adapters.audioFocus.release).toHaveBeenCalledTimes(1);
});

test('a release during the acquisition leaves the audio session inactive', async () => {
  const audioFocus = createNativeAudioFocus();
  audioFocus.acquire(1);
  await audioFocus.release();
  await jest.advanceTimersByTimeAsync(5000);
  expect(nativeState.audioEvents.at(-1)).toEqual({ isActive: false });
});

test('a refused release of the audio focus is retried until it succeeds', async () => {
  const { application, adapters } = await createTestApplication();
  adapters.audioFocus.release.mockRejectedValueOnce(new Error('Session is busy'));
  await application.voice.playSample();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(adapters.audioFocus.release).toHaveBeenCalledTimes(2);
});

test('a chime that never ends does not silence the voice, nor does endless speech keep the focus', async () => {
  const { application, adapters } = await createTestApplication();
  adapters.audioFocus.acquire.mockReturnValue(new Promise(() => {}));
  adapters.speech.speak.mockReturnValue(new Promise(() => {}));
  application.voice.playSample();
  await jest.advanceTimersByTimeAsync(16_000);
  expect(adapters.speech.speak).toHaveBeenCalledTimes(1);
  expect(adapters.audioFocus.release).toHaveBeenCalledTimes(1);
  expect(application.toasts.getState().toasts).toMatchObject([{ tone: 'error' }]);
});
