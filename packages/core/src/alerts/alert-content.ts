/** An alert as the alert panel and the Live Activity display it. */
import type { SpeedCamera } from '../api/conditions.ts';
import { UNKNOWN_ROAD_NAME } from '../api/incident.ts';
import { convertSpeed, formatDistance, type Locale } from '../incidents/distance-text.ts';
import {
  formatIncidentTitle,
  formatLandmarks,
  formatRoadLine,
  formatSummaryLine,
} from '../incidents/incident-text.ts';
import { isReportedCleared } from '../incidents/severity.ts';
import {
  AVERAGE_SPEED_ZONE_LABEL,
  KIND_LABELS,
  localizeName,
  REPORTED_CLEARED_LABEL,
  SPEED_CAMERA_LABEL,
} from '../incidents/vocabulary.ts';
import type { Language } from '../settings/settings.ts';
import type { Alert, SectionAlert } from './alert.ts';
import type { AlertContent } from './alert-view.ts';
import { describeAlertRoad } from './road-description.ts';

export function formatAlertTitle(alert: Alert, language: Language): string {
  if (alert.type === 'incident') return formatIncidentTitle(alert.incident, language);
  if (alert.type === 'sections') return localizeName(KIND_LABELS.congestion, language);
  const label = alert.camera.isAverageSpeedZone ? AVERAGE_SPEED_ZONE_LABEL : SPEED_CAMERA_LABEL;
  return localizeName(label, language);
}

/** The limit stays in km/h whatever the units, because that is the number on the sign. */
export function formatSpeedLimit({ speedLimitKmh }: SpeedCamera, locale: Locale): string {
  if (speedLimitKmh === null) return '';
  const unit =
    locale.units === 'metric' ? { zh: '', en: '' } : { zh: '公里', en: ' kilometres an hour' };
  return localizeName(
    { zh: `速限${speedLimitKmh}${unit.zh}`, en: `Limit ${speedLimitKmh}${unit.en}` },
    locale.language,
  );
}

function formatSectionDetail({ sections, speedKmh }: SectionAlert, locale: Locale): string {
  const landmarks = { landmark: sections[0].startName, endLandmark: sections.at(-1)!.endName };
  const unit = locale.units === 'metric' ? 'km/h' : 'mph';
  return `${formatLandmarks(landmarks, locale.language)} · ${convertSpeed(speedKmh, locale.units)} ${unit}`;
}

function formatAlertDetail(alert: Alert, locale: Locale): string {
  if (alert.type === 'camera') return formatSpeedLimit(alert.camera, locale);
  if (alert.type === 'sections') return formatSectionDetail(alert, locale);
  return isReportedCleared(alert.incident)
    ? localizeName(REPORTED_CLEARED_LABEL, locale.language)
    : formatSummaryLine(alert.incident, locale);
}

export function buildAlertContent(alert: Alert, locale: Locale): AlertContent {
  const road = describeAlertRoad(alert);
  const conditionKind = alert.type === 'camera' ? 'speed_enforcement' : 'congestion';
  const hasDistance = !alert.isEntered && alert.type !== 'sections';
  return {
    id: alert.id,
    incidentId: alert.type === 'incident' ? alert.id : null,
    kind: alert.type === 'incident' ? alert.incident.kind : conditionKind,
    title: formatAlertTitle(alert, locale.language),
    distance: hasDistance ? formatDistance(alert.distanceM, locale) : null,
    roadName: road?.roadName ?? UNKNOWN_ROAD_NAME,
    roadLine: road === null ? '' : formatRoadLine(road, locale.language),
    detail: formatAlertDetail(alert, locale),
  };
}
