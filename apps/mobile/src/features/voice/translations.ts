import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: {
    testVoice: 'Test the voice',
    sample: 'Voice test. Accident ahead, {{distance}}.',
    sampleFailed: 'The voice could not play. Check the device’s text-to-speech settings.',
  },
  'zh-TW': {
    testVoice: '試聽語音',
    sample: '語音測試。前方事故，{{distance}}。',
    sampleFailed: '無法播放語音，請檢查裝置的文字轉語音設定。',
  },
});
