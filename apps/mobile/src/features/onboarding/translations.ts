import { defineTranslations } from '../../i18n/translator';
import { ALWAYS_OPTION_NAMES } from '../location/always-option-names';

export const translations = defineTranslations({
  en: {
    disclaimerTitle: 'Know what’s ahead',
    locationTitle: 'Works behind your navigation app',
    locationBody: `Tap Start, then switch to any app. Set location to “${ALWAYS_OPTION_NAMES.en}” so that alerts continue in the background.`,
    browserLocationTitle: 'Keep this page open',
    browserLocationBody:
      'Allow location to see what is ahead. In a browser, alerts work only while this page is visible; the phone app also alerts in the background.',
    locationNote: 'Continuous GPS drains the battery. We recommend a car charger.',
    voiceTitle: 'Eyes on the road',
    voiceBody:
      'A voice tells you what is ahead and how far, only for the road and direction that you are driving. Music is lowered while it speaks.',
    step: 'Step {{step}} of {{stepCount}}',
    next: 'Next',
    previous: 'Back',
    accept: 'I understand',
    consent: 'By continuing, you accept the disclaimer and the terms of use.',
    terms: 'Terms and privacy',
    otherLanguage: '繁體中文',
    sampleRoad: 'Freeway 1 southbound',
  },
  'zh-TW': {
    disclaimerTitle: '提早掌握前方路況',
    locationTitle: '開著導航，照樣提醒',
    locationBody: `按下「開始行車」後，就能切換到其他 App。請將定位設為「${ALWAYS_OPTION_NAMES['zh-TW']}」，才能在背景提醒。`,
    browserLocationTitle: '請保持頁面開啟',
    browserLocationBody:
      '允許定位後，就能看到前方路況。瀏覽器版只在此頁面顯示時提醒；手機 App 則能在背景持續提醒。',
    locationNote: '持續使用 GPS 較為耗電，建議接上車充。',
    voiceTitle: '專心看路，用聽的就好',
    voiceBody:
      '語音會告訴你前方的狀況與距離，而且只播報你行駛的道路與方向。播報時，音樂會暫時變小聲。',
    step: '第 {{step}} 步，共 {{stepCount}} 步',
    next: '下一步',
    previous: '上一步',
    accept: '我了解',
    consent: '繼續即表示你同意免責聲明與使用條款。',
    terms: '使用條款與隱私權',
    otherLanguage: 'English',
    sampleRoad: '國道1號 南下',
  },
});
