/** Holds the audio focus for as long as an alert or the voice test has a lease on it. */
import { SECOND_MS } from '@traffic/core/time/clock';
import type { BaseServices } from '../../application/base-services';
import type { AudioFocus } from '../../platform/audio-focus/audio-focus';

/** Calls `onReady` once, when speech can start. Returns the function that ends the lease. */
export type RequestAudioLease = (onReady: () => void) => () => void;

const RETRY_DELAY_MS = SECOND_MS;
const CHIME_TIMEOUT_MARGIN_MS = SECOND_MS;

/** `onDeadline` runs on the first tick at or after `deadlineAt`. */
interface Phase {
  name: 'released' | 'acquiring' | 'held';
  deadlineAt?: number;
  onDeadline?: () => void;
}

export function createAudioLeases(
  audioFocus: AudioFocus,
  { clock, ticks, settings }: Pick<BaseServices, 'clock' | 'ticks' | 'settings'>,
): RequestAudioLease {
  const leases = new Set<{ onReady: () => void }>();
  let phase: Phase = { name: 'released' };

  function scheduleRetry(attempt: Phase, operation: () => void): void {
    if (phase !== attempt) return;
    phase = { ...attempt, deadlineAt: clock.now() + RETRY_DELAY_MS, onDeadline: operation };
  }

  function grantLeases(): void {
    phase = { name: 'held' };
    [...leases].forEach((lease) => lease.onReady());
  }

  /** If the chime fails or never reports its end, speech without ducking is better than silence. */
  function handleChimeTimeout(): void {
    if (audioFocus.isWithheld()) acquireFocus();
    else grantLeases();
  }

  function acquireFocus(): void {
    const deadlineAt = clock.now() + audioFocus.leadTimeMs + CHIME_TIMEOUT_MARGIN_MS;
    const attempt: Phase = { name: 'acquiring', deadlineAt, onDeadline: handleChimeTimeout };
    phase = attempt;
    audioFocus.acquire(settings.getState().voiceVolume).then(
      () => phase === attempt && grantLeases(),
      // iOS refuses for the whole of a phone call.
      () => scheduleRetry(attempt, acquireFocus),
    );
  }

  function releaseFocus(): void {
    const attempt: Phase = { name: 'released' };
    phase = attempt;
    // iOS refuses while the synthesizer's output is still draining.
    audioFocus.release().catch(() => scheduleRetry(attempt, releaseFocus));
  }

  ticks.subscribe((nowMs) => {
    if (nowMs >= (phase.deadlineAt ?? Infinity)) phase.onDeadline?.();
  });

  return (onReady) => {
    const lease = { onReady };
    leases.add(lease);
    if (phase.name === 'held') onReady();
    else if (phase.name === 'released') acquireFocus();
    return () => {
      if (leases.delete(lease) && leases.size === 0) releaseFocus();
    };
  };
}
