import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: { expiredTitle: 'Not updating', expiredSubtitle: 'Open Traffic Alert to resume alerts' },
  'zh-TW': { expiredTitle: '更新中斷', expiredSubtitle: '請開啟「路況警示」以恢復提醒' },
});
