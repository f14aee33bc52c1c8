import { MINUTE_MS, type Clock } from '@traffic/core/time/clock';

const RENEWAL_INTERVAL_MS = MINUTE_MS;

interface TaskKeepalive {
  /** Call on each task event, and finish that event when the promise resolves. */
  holdEvent(): Promise<void>;
  releaseEvent(): void;
}

/**
 * Keeps Android's JavaScript timers running between location fixes, as in a tunnel.
 * expo-task-manager runs them while any task event is unfinished, for at most 10 minutes from the
 * first one. So one event stays open, and is finished every minute for the next to renew the limit.
 */
export function createTaskKeepalive(clock: Clock): TaskKeepalive {
  let heldEvent: { heldAt: number; finish: () => void } | null = null;

  function releaseEvent(): void {
    heldEvent?.finish();
    heldEvent = null;
  }

  return {
    releaseEvent,
    async holdEvent() {
      if (!heldEvent) {
        await new Promise<void>((finish) => (heldEvent = { heldAt: clock.now(), finish }));
      } else if (clock.now() - heldEvent.heldAt >= RENEWAL_INTERVAL_MS) {
        releaseEvent();
      }
    },
  };
}
