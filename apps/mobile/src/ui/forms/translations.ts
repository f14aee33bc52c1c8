import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: {
    save: 'Save',
    cancel: 'Cancel',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  'zh-TW': {
    save: '儲存',
    cancel: '取消',
    discardTitle: '要捨棄尚未送出的內容嗎？',
    discard: '捨棄',
    keepEditing: '繼續編輯',
  },
});
