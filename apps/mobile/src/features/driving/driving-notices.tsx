import BatteryLow from 'lucide-react-native/icons/battery-low';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Banner, type BannerProps } from '../../ui/banner';
import { useOpenLocationSettings } from '../location/use-open-location-settings';
import { useIsPromptShown } from '../votes/use-is-prompt-shown';
import { translations } from './translations';
import { useActiveNotices, type NoticeName } from './use-active-notices';

interface NoticeStyle extends Pick<BannerProps, 'tone' | 'icon'> {
  actionName?: 'allow' | 'openSettings' | 'testVoice';
}

/** A `danger` notice means that there are no alerts at all, and cannot be dismissed. */
const NOTICE_STYLES: Record<NoticeName, NoticeStyle> = {
  servicesDisabled: { tone: 'danger', icon: LocateOff, actionName: 'openSettings' },
  permissionUndetermined: { tone: 'danger', icon: LocateOff, actionName: 'allow' },
  permissionDenied: { tone: 'danger', icon: LocateOff, actionName: 'openSettings' },
  approximateLocation: { tone: 'danger', icon: LocateOff, actionName: 'openSettings' },
  voiceMissing: { tone: 'warning', icon: VolumeX },
  speechFailed: { tone: 'warning', icon: VolumeX, actionName: 'testVoice' },
  lowBattery: { tone: 'warning', icon: BatteryLow },
  foregroundOnly: { tone: 'warning', icon: Smartphone, actionName: 'openSettings' },
  visiblePageOnly: { tone: 'warning', icon: Smartphone },
};

function FirstNotice(): ReactNode {
  const { location, voice } = useApplication();
  const openSettings = useOpenLocationSettings();
  const t = useTranslations(translations);
  const [dismissedNames, setDismissedNames] = useState<NoticeName[]>([]);
  const name = useActiveNotices().find((activeName) => !dismissedNames.includes(activeName));
  const isPromptShown = useIsPromptShown();
  // On a small phone, a warning and the prompt together would cover the road ahead.
  if (!name || (isPromptShown && NOTICE_STYLES[name].tone === 'warning')) return null;

  const actions = {
    allow: () => void location.requestPermissions(),
    openSettings,
    testVoice: () => void voice.playSample(),
  };
  const { tone, icon, actionName } = NOTICE_STYLES[name];
  return (
    <Banner
      testID="driving-notice"
      message={t(name)}
      tone={tone}
      icon={icon}
      action={actionName && { label: t(actionName), onPress: actions[actionName] }}
      onDismiss={tone === 'danger' ? undefined : () => setDismissedNames([...dismissedNames, name])}
    />
  );
}

/** Shows the most important notice. Dismissed ones return at the next Start or Stop. */
export function DrivingNotices(): ReactNode {
  const isSessionActive = useStore(
    useApplication().driving.store,
    (state) => state.isSessionActive,
  );
  return <FirstNotice key={String(isSessionActive)} />;
}
