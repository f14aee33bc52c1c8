/**
 * Android's ongoing notification is that of the location foreground service. The driver sees one
 * notification, and the system removes it with the process, so a crash leaves no frozen distance.
 */
import {
  BackgroundSessionState,
  Location,
  type BackgroundSessionOptions,
} from 'expo-location/next';
import { KIND_COLORS, THEMES } from '../../ui/theme';
import type { LiveActivityPresenter, LiveActivityView } from './live-activity-presenter';

async function updateNotification(options: BackgroundSessionOptions): Promise<void> {
  // In any other state the call would start the service, which the location adapter controls.
  const { state, stopOnTaskRemoved } = Location.getBackgroundSessionStatus();
  if (state !== BackgroundSessionState.PROMOTED) return;
  await Location.ensureBackgroundSessionStarted({ ...options, stopOnTaskRemoved });
}

function showView({ kind, title, subtitle, distance }: LiveActivityView): Promise<void> {
  const color = kind ? KIND_COLORS[kind].fill : THEMES.light.colors.panel;
  return updateNotification({
    notificationTitle: distance ? `${title} · ${distance.value} ${distance.unit}` : title,
    notificationBody: subtitle,
    // The service passes this to Notification.Builder.setColor, which takes a signed ARGB integer.
    notificationColor: 0xff000000 | Number.parseInt(color.slice(1), 16),
  });
}

export function createNativeLiveActivity(): LiveActivityPresenter {
  return { start: showView, update: showView, end: () => updateNotification({}) };
}
