import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useSettings } from '../settings/use-settings';

/** Most important first. */
const NOTICE_NAMES = [
  'servicesDisabled',
  'permissionUndetermined',
  'permissionDenied',
  'approximateLocation',
  'voiceMissing',
  'speechFailed',
  'lowBattery',
  'foregroundOnly',
  'visiblePageOnly',
] as const;
export type NoticeName = (typeof NOTICE_NAMES)[number];

/** Lists the conditions of the device that limit or prevent alerts. */
export function useActiveNotices(): NoticeName[] {
  const { location, voice, driving } = useApplication();
  const { voiceOn } = useSettings();
  const access = useStore(location.store, (state) => state.access);
  const { isVoiceMissing, hasSpeechFailed } = useStore(voice.store);
  const isForegroundOnly = useStore(driving.store, (state) => state.isForegroundOnly);
  const needsCharger = useStore(driving.battery, (state) => state.needsCharger);

  const conditions: Record<NoticeName, boolean> = {
    servicesDisabled: !access.areServicesEnabled,
    permissionUndetermined: access.permission === 'undetermined',
    permissionDenied: access.permission === 'denied',
    approximateLocation: !access.isPrecise,
    voiceMissing: voiceOn && isVoiceMissing,
    speechFailed: voiceOn && hasSpeechFailed,
    lowBattery: needsCharger,
    foregroundOnly: isForegroundOnly && location.supportsBackground,
    visiblePageOnly: isForegroundOnly && !location.supportsBackground,
  };
  return NOTICE_NAMES.filter((name) => conditions[name]);
}
