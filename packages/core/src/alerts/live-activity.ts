/** The Live Activity's content, and when to send it. */
import type { BilingualName } from '../api/incident.ts';
import { getDistanceM, type Position } from '../geo/geometry.ts';
import { formatDistance } from '../incidents/distance-text.ts';
import { formatRoadLine } from '../incidents/incident-text.ts';
import { localizeName } from '../incidents/vocabulary.ts';
import { HOUR_MS, MINUTE_MS } from '../time/clock.ts';
import type { AlertState, AlertTransition } from './alert-state.ts';
import type { LiveActivityContent } from './alert-view.ts';

export interface LiveActivityUpdate {
  sentAt: number;
  position: Position | null;
  /** Changes when the content does, apart from what moving changes. */
  signature: string;
}

/** The system's limit. */
const MAX_DURATION_MS = 8 * HOUR_MS;
const MIN_MOVE_M = 50;
const RENEWAL_INTERVAL_MS = MINUTE_MS;
const STALE_AFTER_MS = 2 * MINUTE_MS;

const TITLES = {
  location: { zh: '收不到定位', en: 'No location' },
  data: { zh: '路況未更新', en: 'No traffic data' },
  starting: { zh: '準備中', en: 'Getting ready' },
  parked: { zh: '行駛後開始提醒', en: 'Alerts start when you move' },
} satisfies Record<string, BilingualName>;

function buildContent({ view, inputs, session }: AlertState, nowMs: number): LiveActivityContent {
  const { language } = inputs.settings;
  const staleAt = nowMs + STALE_AFTER_MS;
  const outageReason = session?.outage?.reason;
  if (outageReason === undefined && view.nextAlert !== null) {
    const { kind, title, distance, roadLine, detail } = view.nextAlert;
    return { status: 'alert', kind, title, distance, roadLine, detail, staleAt };
  }
  const road = outageReason === 'location' ? null : view.currentRoad;
  const describeStatus = (
    status: LiveActivityContent['status'],
    title: BilingualName,
  ): LiveActivityContent => ({
    status,
    kind: null,
    title: localizeName(title, language),
    distance: null,
    roadLine: road === null ? '' : formatRoadLine(road, language),
    detail: '',
    staleAt,
  });
  if (outageReason !== undefined) return describeStatus('stale', TITLES[outageReason]);
  if (view.vehicle === null || inputs.lastDataAt === null)
    return describeStatus('waiting', TITLES.starting);
  if (view.vehicle.heading === null) return describeStatus('waiting', TITLES.parked);
  // The voice may just have named the last exit before a closure beyond the radius.
  const { value, unit } = formatDistance(inputs.settings.radiusKm * 1000, inputs.settings);
  const radius = `${Number(value)} ${unit}`;
  return describeStatus('clear', { zh: `${radius}內無事件`, en: `Clear for ${radius}` });
}

export function updateLiveActivity(state: AlertState, nowMs: number): AlertTransition {
  const { session, liveActivity: last, view } = state;
  if (session === null || nowMs - session.startedAt >= MAX_DURATION_MS) {
    if (last === null) return { state, effects: [] };
    return { state: { ...state, liveActivity: null }, effects: [{ type: 'end_live_activity' }] };
  }

  const content = buildContent(state, nowMs);
  const { status, title, detail, distance } = content;
  const { units } = state.inputs.settings;
  const signature = [status, view.nextAlert?.id, title, detail, distance === null, units].join(
    '\n',
  );
  const position = view.vehicle;
  const isDue =
    last?.signature !== signature ||
    Math.abs(nowMs - last.sentAt) >= RENEWAL_INTERVAL_MS ||
    (position !== null &&
      (last.position === null || getDistanceM(last.position, position) >= MIN_MOVE_M));
  if (!isDue) return { state, effects: [] };
  return {
    state: { ...state, liveActivity: { sentAt: nowMs, position, signature } },
    effects: [{ type: 'update_live_activity', content }],
  };
}
