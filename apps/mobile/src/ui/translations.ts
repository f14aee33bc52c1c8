import { defineTranslations } from '../i18n/translator';

export const translations = defineTranslations({
  en: {
    back: 'Back',
    cancel: 'Cancel',
    dismiss: 'Dismiss',
    loading: 'Loading…',
    loadFailed: 'Couldn’t load this',
    checkConnection: 'Check your connection and try again.',
    retry: 'Try again',
    showMore: 'Show more',
  },
  'zh-TW': {
    back: '返回',
    cancel: '取消',
    dismiss: '關閉',
    loading: '載入中…',
    loadFailed: '無法載入',
    checkConnection: '請確認網路連線後再試一次。',
    retry: '再試一次',
    showMore: '顯示更多',
  },
});
