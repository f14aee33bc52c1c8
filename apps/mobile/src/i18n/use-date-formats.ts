import { useMemo } from 'react';
import { useLanguage } from './language-context';

interface DateFormats {
  formatDate: (timeMs: number) => string;
  formatDateTime: (timeMs: number) => string;
}

export function useDateFormats(): DateFormats {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDate: (timeMs) =>
        new Date(timeMs).toLocaleDateString(language, {
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        }),
      formatDateTime: (timeMs) =>
        new Date(timeMs).toLocaleString(language, {
          month: 'short',
          day: 'numeric',
          hour: '2-digit',
          minute: '2-digit',
          hourCycle: 'h23',
        }),
    }),
    [language],
  );
}
