/** The lines that describe an incident on a screen or in the Live Activity. */
import { UNKNOWN_ROAD_NAME, type Incident, type IncidentSummary } from '../api/incident.ts';
import type { Language } from '../settings/settings.ts';
import { formatDistance, type Locale } from './distance-text.ts';
import {
  ALTERNATING_TRAFFIC_LABEL,
  CLOSURE_LABEL,
  DIRECTION_LABELS,
  KIND_LABELS,
  LANE_LABELS,
  localizeName,
  SUBJECT_LABELS,
  UNKNOWN_ROAD_LABEL,
} from './vocabulary.ts';

/** An incident is one, and so is the vehicle's current road. */
export type RoadDescription = Pick<
  Incident,
  'roadName' | 'roadNameEn' | 'direction' | 'milepostKm'
> &
  Partial<Pick<Incident, 'endMilepostKm'>>;

/** The most specific name: 道路封閉, else the subject (散落物), else the kind (事故). */
export function formatIncidentTitle(
  { kind, summary }: Pick<Incident, 'kind' | 'summary'>,
  language: Language,
): string {
  if (summary.isClosure) return localizeName(CLOSURE_LABEL, language);
  const label = summary.subject === undefined ? KIND_LABELS[kind] : SUBJECT_LABELS[summary.subject];
  return localizeName(label, language);
}

function formatRoadName(
  { roadName, roadNameEn }: Pick<RoadDescription, 'roadName' | 'roadNameEn'>,
  language: Language,
): string {
  const isUnknown = roadName === UNKNOWN_ROAD_NAME;
  return localizeName(isUnknown ? UNKNOWN_ROAD_LABEL : { zh: roadName, en: roadNameEn }, language);
}

/** 45.2K, as on the roadside signs, whatever the user's units. */
export function formatMilepost(milepostKm: number): string {
  return `${Number(milepostKm.toFixed(1))}K`;
}

/** 國道1號 南下 45.2K, or with a range 45.2K–47K. */
export function formatRoadLine(road: RoadDescription, language: Language): string {
  const mileposts = [road.milepostKm, road.endMilepostKm ?? null]
    .filter((milepostKm) => milepostKm !== null)
    .map(formatMilepost);
  return [
    formatRoadName(road, language),
    road.direction && localizeName(DIRECTION_LABELS[road.direction], language),
    [...new Set(mileposts)].join('–'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatLanes({ lanes = [] }: IncidentSummary, language: Language): string {
  return lanes
    .map((lane) => localizeName(LANE_LABELS[lane], language))
    .join(language === 'en' ? ' and ' : '、');
}

/** 桃園, or 桃園到內壢. */
export function formatLandmarks(
  { landmark, endLandmark }: IncidentSummary,
  language: Language,
): string {
  return [landmark, endLandmark]
    .flatMap((name) => (name === undefined ? [] : localizeName(name, language)))
    .join(language === 'en' ? ' to ' : '到');
}

/** What the title and the road line leave out: 內側車道 · 回堵 2.0 公里 · 桃園交流道. May be empty. */
export function formatSummaryLine({ summary }: Pick<Incident, 'summary'>, locale: Locale): string {
  const { language } = locale;
  const trafficQueueLength =
    summary.trafficQueueLengthM && formatDistance(summary.trafficQueueLengthM, locale).text;
  const line = [
    summary.isClosure && summary.subject && localizeName(SUBJECT_LABELS[summary.subject], language),
    formatLanes(summary, language),
    summary.hasAlternatingTraffic && localizeName(ALTERNATING_TRAFFIC_LABEL, language),
    trafficQueueLength &&
      localizeName(
        { zh: `回堵 ${trafficQueueLength}`, en: `${trafficQueueLength} queue` },
        language,
      ),
    formatLandmarks(summary, language),
  ]
    .filter(Boolean)
    .join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
