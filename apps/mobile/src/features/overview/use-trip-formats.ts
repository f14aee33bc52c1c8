import { convertSpeed, formatDistance } from '@traffic/core/incidents/distance-text';
import { useTranslations } from '../../i18n/language-context';
import { SPEED_UNIT_SYMBOLS } from '../conditions/speed-bands';
import { useSettings } from '../settings/use-settings';
import { translations } from './translations';

interface TripFormats {
  formatDuration: (minutes: number) => string;
  formatLength: (lengthKm: number) => string;
  formatSpeed: (speedKmh: number) => { value: number; unit: string };
}

export function useTripFormats(): TripFormats {
  const t = useTranslations(translations);
  const settings = useSettings();
  return {
    formatDuration(exactMinutes) {
      const minutes = Math.max(Math.round(exactMinutes), 1);
      if (minutes < 60) return t('minutes', { minutes });
      return t('hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    formatLength: (lengthKm) => formatDistance(lengthKm * 1000, settings).text,
    formatSpeed: (speedKmh) => ({
      value: convertSpeed(speedKmh, settings.units),
      unit: SPEED_UNIT_SYMBOLS[settings.units],
    }),
  };
}
