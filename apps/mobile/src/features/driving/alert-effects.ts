/** Carries out the alert engine's effects. */
import type { AlertEffect } from '@traffic/core/alerts/alert-events';
import type { DispatchEvent } from './alert-runner';
import type { DrivingContext } from './driving-service';

export function createEffectHandler(
  {
    voice,
    liveActivity,
    roadTiles,
    announcedLogStore,
    session,
    notifications,
    stillThere,
  }: DrivingContext,
  dispatchEvent: DispatchEvent,
): (effect: AlertEffect) => void {
  let endAudioLease: (() => void) | null = null;

  return (effect) => {
    switch (effect.type) {
      case 'acquire_audio':
        endAudioLease?.();
        endAudioLease = voice.requestAudioLease(() => dispatchEvent({ type: 'audio_ready' }));
        return;
      case 'speak':
        void voice
          .speak(effect.utterance)
          .then(() => dispatchEvent({ type: 'utterance_ended', utteranceId: effect.utterance.id }));
        return;
      case 'cancel_speech':
        return voice.cancelSpeech();
      case 'release_audio':
        return endAudioLease?.();
      case 'load_road_tiles':
        return void roadTiles.loadTiles(effect.tileIds);
      case 'persist_announced_log':
        return announcedLogStore.setState({ announcedLog: effect.announcedLog });
      case 'update_live_activity':
        return liveActivity?.setContent(effect.content);
      case 'end_live_activity':
        return liveActivity?.setContent(null);
      case 'stop_session':
        // The notification goes first: iOS suspends the app soon after the location task stops.
        notifications.notifyAutomaticStop();
        return void session.stop();
      case 'prompt_still_there':
        return stillThere.offerPrompt(effect.incident);
      default:
        return effect satisfies never;
    }
  };
}
