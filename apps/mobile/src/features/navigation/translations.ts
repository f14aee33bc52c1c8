import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: {
    appName: 'Traffic Alert',
    notFound: 'This page doesn’t exist',
    notFoundMessage: 'The link may be mistyped or out of date.',
    openMap: 'Open the map',
    crashed: 'This screen stopped working',
    crashedMessage: 'Your settings and reports are safe.',
  },
  'zh-TW': {
    appName: '路況警示',
    notFound: '找不到這個頁面',
    notFoundMessage: '連結可能有誤或已經失效。',
    openMap: '回到地圖',
    crashed: '畫面發生錯誤',
    crashedMessage: '你的設定與回報都不受影響。',
  },
});
