import { SECOND_MS } from '@traffic/core/time/clock';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApplication } from '../../application/application-provider';

export const COUNTDOWN_DURATION_S = 5;

/**
 * Counts down from the moment of mounting and returns the remaining seconds. It finishes early when
 * the driver switches to another app, where the system would suspend the timer.
 */
export function useCountdown(onFinish: () => void): number {
  const { device } = useApplication();
  const [remainingS, setRemainingS] = useState(COUNTDOWN_DURATION_S);

  useEffect(() => {
    const interval = setInterval(() => setRemainingS((value) => Math.max(0, value - 1)), SECOND_MS);
    const unsubscribe = device.subscribe(({ isForeground }) => {
      if (!isForeground) setRemainingS(0);
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [device]);

  const finishCountdown = useEffectEvent(onFinish);
  useEffect(() => {
    if (remainingS === 0) finishCountdown();
  }, [remainingS]);

  return remainingS;
}
