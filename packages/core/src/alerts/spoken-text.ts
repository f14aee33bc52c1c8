/** The text of an announcement: the kind first, and about five seconds in all. */
import type { BilingualName, LocatedIncident } from '../api/incident.ts';
import { convertSpeed, formatSpokenDistance, type Locale } from '../incidents/distance-text.ts';
import { formatIncidentTitle, formatLanes } from '../incidents/incident-text.ts';
import { isReportedCleared } from '../incidents/severity.ts';
import {
  ALTERNATING_TRAFFIC_LABEL,
  DIRECTION_LABELS,
  localizeName,
  REPORTED_CLEARED_LABEL,
} from '../incidents/vocabulary.ts';
import type { Language } from '../settings/settings.ts';
import { isApproximate, type Alert, type IncidentAlert, type SectionAlert } from './alert.ts';
import { formatAlertTitle, formatSpeedLimit } from './alert-content.ts';
import { UTTERANCE_DURATION_S, type Announcement } from './announcement.ts';
import { estimateSpeechDurationS, pronounceMilepost, pronounceName } from './pronunciation.ts';
import { describeAlertRoad } from './road-description.ts';

/** "Safety reminder ahead" names a category, not something on the road. */
const HAZARD_LABEL: BilingualName = { zh: '有狀況', en: 'Hazard' };

/** Nearer than this, a second number would only obscure the distance. */
const MIN_MILEPOST_DISTANCE_M = 500;
/** Longer than other announcements, because it replaces two. */
const MAX_LAST_EXIT_DURATION_S = 6.5;

function joinClauses(clauses: (string | false | null | undefined)[], language: Language): string {
  return clauses.filter(Boolean).join(language === 'en' ? ', ' : '，');
}

function getSpokenTitle(incident: LocatedIncident, language: Language): string {
  const { kind, summary } = incident;
  const isUnspecified = kind === 'safety' && summary.subject === undefined && !summary.isClosure;
  return isUnspecified
    ? localizeName(HAZARD_LABEL, language)
    : formatIncidentTitle(incident, language);
}

function formatOpening({ alert, cause }: Announcement, language: Language): string {
  let title =
    alert.type === 'incident'
      ? getSpokenTitle(alert.incident, language)
      : formatAlertTitle(alert, language);
  if (cause !== undefined) {
    title = getSpokenTitle(cause, language);
    return localizeName(
      { zh: `前方${title}回堵`, en: `${title} ahead, queueing traffic` },
      language,
    );
  }
  if (alert.isEntered)
    return localizeName({ zh: `此路段${title}`, en: `${title} on this stretch` }, language);
  return alert.relation === 'nearby'
    ? localizeName({ zh: `附近${title}`, en: `${title} nearby` }, language)
    : localizeName({ zh: `前方${title}`, en: `${title} ahead` }, language);
}

function formatAlertDistance(alert: Exclude<Alert, SectionAlert>, locale: Locale): string | null {
  if (alert.isEntered) return null;
  const distance = formatSpokenDistance(alert.distanceM, locale);
  if (!isApproximate(alert.type === 'camera' ? alert.camera : alert.incident)) return distance;
  return localizeName({ zh: `約${distance}`, en: `about ${distance}` }, locale.language);
}

/** 桃園到內壢，時速25. Sections are kilometres long, so this states no distance. */
function formatSections({ sections, speedKmh }: SectionAlert, { language, units }: Locale): string {
  const start = pronounceName(sections[0].startName, language);
  const end = pronounceName(sections.at(-1)!.endName, language);
  const stretch = start === end ? start : `${start}${language === 'en' ? ' to ' : '到'}${end}`;
  const speed = convertSpeed(speedKmh, units);
  const isMetric = units === 'metric';
  return localizeName(
    {
      zh: `${stretch}，時速${speed}${isMetric ? '' : '英里'}`,
      en: `${stretch}, ${speed} ${isMetric ? 'kilometres' : 'miles'} an hour`,
    },
    language,
  );
}

/** Returns descriptions of the road, from the most to the least detailed. */
function listRoadPhrases(alert: IncidentAlert, language: Language): string[] {
  const road = describeAlertRoad(alert);
  if (road === null) return [];
  const isMilepostUseful =
    alert.incident.extent === null && alert.distanceM >= MIN_MILEPOST_DISTANCE_M;
  const words = [
    pronounceName({ zh: road.roadName, en: road.roadNameEn }, language),
    road.direction &&
      road.direction !== 'both' &&
      localizeName(DIRECTION_LABELS[road.direction], language),
    road.milepostKm !== null && isMilepostUseful && pronounceMilepost(road.milepostKm, language),
  ].filter(Boolean);
  return words.map((_, index) =>
    words.slice(0, words.length - index).join(language === 'en' ? ' ' : ''),
  );
}

function appendIncidentDetails(opening: string, alert: IncidentAlert, language: Language): string {
  const { incident } = alert;
  const details = [
    formatLanes(incident.summary, language),
    incident.summary.hasAlternatingTraffic && localizeName(ALTERNATING_TRAFFIC_LABEL, language),
    isReportedCleared(incident) && localizeName(REPORTED_CLEARED_LABEL, language),
  ];
  return (
    listRoadPhrases(alert, language)
      .map((roadPhrase) => joinClauses([opening, roadPhrase, ...details], language))
      .find((text) => estimateSpeechDurationS(text) <= UTTERANCE_DURATION_S) ??
    joinClauses([opening, ...details], language)
  );
}

export function formatAnnouncement(announcement: Announcement, locale: Locale): string {
  const { alert, lastExit } = announcement;
  const { language } = locale;
  const opening = formatOpening(announcement, language);
  if (lastExit !== undefined) {
    const name = pronounceName(lastExit.name, language);
    const distance = formatSpokenDistance(lastExit.distanceM, locale);
    const advice = { zh: `最後出口${name}，${distance}`, en: `last exit ${name}, in ${distance}` };
    const sections = alert.type === 'sections' && formatSections(alert, locale);
    const fullText = joinClauses([opening, sections, localizeName(advice, language)], language);
    return estimateSpeechDurationS(fullText) <= MAX_LAST_EXIT_DURATION_S
      ? fullText
      : joinClauses([opening, localizeName(advice, language)], language);
  }
  if (alert.type === 'sections')
    return joinClauses([opening, formatSections(alert, locale)], language);
  const text = joinClauses([opening, formatAlertDistance(alert, locale)], language);
  return alert.type === 'camera'
    ? joinClauses([text, formatSpeedLimit(alert.camera, locale).toLowerCase()], language)
    : appendIncidentDetails(text, alert, language);
}
