import { defineTranslations } from '../../i18n/translator';

export const translations = defineTranslations({
  en: { legend: 'Freeway speeds in {{unit}}: green and thin is fast, red and thick is slow' },
  'zh-TW': { legend: '國道車速（{{unit}}）：綠色細線順暢，紅色粗線壅塞' },
});
