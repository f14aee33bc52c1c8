/** Speaks one utterance at a time, and holds the audio session only while there is one to speak. */
import type { BilingualName } from '../api/incident.ts';
import { localizeName } from '../incidents/vocabulary.ts';
import { SECOND_MS } from '../time/clock.ts';
import type { Utterance } from './alert-events.ts';
import type { AlertState, AlertTransition } from './alert-state.ts';
import { appendToAnnouncedLog, isAnnounced } from './announced-log.ts';
import type { Announcement } from './announcement.ts';
import { findNextAnnouncement } from './announcement-rules.ts';
import type { OutageReason } from './driving-session.ts';
import { formatAnnouncement } from './spoken-text.ts';

export interface Speech {
  /** `ready` lasts for one event: it leads to `speaking` or to `idle`. */
  status: 'idle' | 'acquiring' | 'ready' | 'speaking';
  /** Of the current or last utterance. */
  utteranceId: number;
  /** When the utterance or the request for audio started. */
  startedAt: number;
}

/** A synthesizer may never report an utterance's end, which would leave other audio ducked. */
const UTTERANCE_TIMEOUT_MS = 15 * SECOND_MS;
/** A lost `audio_ready` would silence every announcement until none is due. */
const AUDIO_RETRY_MS = 5 * SECOND_MS;

const OUTAGE_WARNINGS: Record<OutageReason, BilingualName> = {
  location: { zh: '收不到定位訊號，路況提醒暫停', en: 'No location signal. Alerts are paused' },
  data: {
    zh: '路況無法更新，請留意前方',
    en: 'Traffic data is not updating. Watch the road ahead',
  },
};

function withStatus(state: AlertState, status: Speech['status']): AlertState {
  return { ...state, speech: { ...state.speech, status } };
}

function speakText(
  state: AlertState,
  text: string,
  announcement: Utterance['announcement'],
  nowMs: number,
): AlertTransition {
  const { language, voiceVolume: volume } = state.inputs.settings;
  const id = state.speech.utteranceId + 1;
  return {
    state: { ...state, speech: { status: 'speaking', utteranceId: id, startedAt: nowMs } },
    effects: [{ type: 'speak', utterance: { id, text, language, volume, announcement } }],
  };
}

function speakAnnouncement(
  state: AlertState,
  announcement: Announcement,
  nowMs: number,
): AlertTransition {
  const { alert, distanceStepM, logIds, sharedLogIds } = announcement;
  const { settings } = state.inputs;
  const log = appendToAnnouncedLog(state.announcedLog, logIds, distanceStepM, nowMs);
  const newIds = sharedLogIds.filter((id) => !isAnnounced(log, id));
  const announcedLog = appendToAnnouncedLog(
    log,
    newIds,
    Math.max(...settings.alertDistancesM),
    nowMs,
  );
  return speakText(
    { ...state, announcedLog },
    formatAnnouncement(announcement, settings),
    { incidentId: alert.id, distanceStepM, distanceM: alert.distanceM },
    nowMs,
  );
}

function startNextUtterance(state: AlertState, nowMs: number): AlertTransition {
  const { session, speech } = state;
  const { voiceOn, language } = state.inputs.settings;
  const announcement = voiceOn ? findNextAnnouncement(state, nowMs) : null;
  const outage = voiceOn && session?.outage?.isAnnounced === false ? session.outage : null;

  if (announcement === null && outage === null) {
    if (speech.status === 'idle') return { state, effects: [] };
    return { state: withStatus(state, 'idle'), effects: [{ type: 'release_audio' }] };
  }
  const isRetryDue =
    speech.status === 'acquiring' &&
    Math.abs(nowMs - speech.startedAt) >= state.inputs.audioLeadMs + AUDIO_RETRY_MS;
  if (speech.status === 'idle' || isRetryDue) {
    return {
      state: { ...state, speech: { ...speech, status: 'acquiring', startedAt: nowMs } },
      effects: [{ type: 'acquire_audio' }],
    };
  }
  if (speech.status === 'acquiring') return { state, effects: [] };
  if (announcement !== null) return speakAnnouncement(state, announcement, nowMs);
  return speakText(
    { ...state, session: { ...session!, outage: { ...outage!, isAnnounced: true } } },
    localizeName(OUTAGE_WARNINGS[outage!.reason], language),
    null,
    nowMs,
  );
}

export function updateSpeech(state: AlertState, nowMs: number): AlertTransition {
  const { status, startedAt } = state.speech;
  if (status !== 'speaking') return startNextUtterance(state, nowMs);
  const isTimedOut = Math.abs(nowMs - startedAt) >= UTTERANCE_TIMEOUT_MS;
  if (state.inputs.settings.voiceOn && !isTimedOut) return { state, effects: [] };
  const next = startNextUtterance(withStatus(state, 'ready'), nowMs);
  return { state: next.state, effects: [{ type: 'cancel_speech' }, ...next.effects] };
}
