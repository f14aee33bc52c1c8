/** Holds the alert engine's state, and runs each event and its effects to completion, in order. */
import type { AlertEffect, AlertEvent, UntimedAlertEvent } from '@traffic/core/alerts/alert-events';
import { reduceAlertState } from '@traffic/core/alerts/alert-reducer';
import type { AlertState } from '@traffic/core/alerts/alert-state';
import type { AlertView } from '@traffic/core/alerts/alert-view';
import type { Clock } from '@traffic/core/time/clock';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { logFailure } from '../../application/log-failure';

export type DispatchEvent = (event: UntimedAlertEvent) => void;

interface AlertRunner {
  dispatchEvent: DispatchEvent;
  effects: EventSource<AlertEffect>;
  views: EventSource<AlertView>;
}

export function createAlertRunner(initialState: AlertState, clock: Clock): AlertRunner {
  const effects = createEventChannel<AlertEffect>();
  const views = createEventChannel<AlertView>();
  const pendingEvents: AlertEvent[] = [];
  let state = initialState;

  function processEvent(event: AlertEvent): void {
    const previousView = state.view;
    const result = reduceAlertState(state, event);
    state = result.state;
    result.effects.forEach((effect) => effects.emit(effect));
    if (state.view !== previousView) views.emit(state.view);
  }

  const dispatchEvent: DispatchEvent = (event) => {
    pendingEvents.push({ ...event, nowMs: clock.now() });
    // An effect dispatched this event: the loop below is running, and will reach it.
    if (pendingEvents.length > 1) return;
    for (const pendingEvent of pendingEvents) {
      try {
        processEvent(pendingEvent);
      } catch (error) {
        logFailure(`process the ${pendingEvent.type} event`)(error);
      }
    }
    pendingEvents.length = 0;
  };

  return { dispatchEvent, effects, views };
}
