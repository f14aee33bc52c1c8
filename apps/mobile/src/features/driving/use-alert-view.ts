import type { AlertView } from '@traffic/core/alerts/alert-view';
import { useApplication } from '../../application/application-provider';
import { useForegroundSnapshot } from '../../application/use-foreground-snapshot';
import { useSettings } from '../settings/use-settings';

/** `select` must return a primitive or a part of the view, never a new object. */
export function useAlertView<Selection>(select: (view: AlertView) => Selection): Selection {
  const { store } = useApplication().driving;
  return useForegroundSnapshot(store, () => select(store.getState().view));
}

/** False in Around mode, and while Ahead mode shows all around because the vehicle is slow. */
export function useIsShowingAhead(): boolean {
  const isSlowFallback = useAlertView((view) => view.isSlowFallback);
  return useSettings().mode === 'ahead' && !isSlowFallback;
}
