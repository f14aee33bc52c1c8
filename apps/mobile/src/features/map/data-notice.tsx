import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { translations } from './translations';

/** Says why the incidents on screen may be out of date. */
export function DataNotice(): ReactNode {
  const t = useTranslations(translations);
  const { store } = useApplication().incidentSync;
  const connectionState = useStore(store, (state) => state.connectionState);
  const isFeedStale = useStore(store, (state) => state.isFeedStale);

  if (connectionState === 'upgrade_required') {
    return (
      <Banner tone="danger" icon={Download} message={t('upgradeRequired')} testID="upgrade-bar" />
    );
  }
  if (connectionState === 'offline') {
    return <Banner icon={CloudOff} message={t('offline')} testID="offline-bar" />;
  }
  if (!isFeedStale) return null;
  return (
    <Banner tone="warning" icon={ClockAlert} message={t('feedStale')} testID="stale-feed-bar" />
  );
}
