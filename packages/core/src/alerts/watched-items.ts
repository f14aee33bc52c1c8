/** Narrows the national inputs to those that can matter while the vehicle stays in one tile. */
import {
  getSectionSpeedKmh,
  MAX_SECTION_SPEED_AGE_MS,
  type RoadSection,
  type SpeedCamera,
} from '../api/conditions.ts';
import type { BilingualName, LocatedIncident, RoadPlacement } from '../api/incident.ts';
import { createRuler, toLonLat, type Position } from '../geo/geometry.ts';
import { MAX_PATH_LENGTH_M } from '../roads/probable-path.ts';
import { getTileId, getTileKey } from '../roads/tile-grid.ts';
import type { AlertInputs } from './alert-events.ts';

export interface WatchedIncident {
  incident: LocatedIncident;
  /** On the opposite carriageway, and on each other way where it may lie. */
  otherPlacements: RoadPlacement[];
}

export interface SlowSection {
  section: RoadSection;
  speedKmh: number;
}

export interface Exit extends RoadPlacement {
  name: BilingualName;
}

export interface WatchedItems {
  inputs: AlertInputs;
  tileKey: number | null;
  /** When an incident expires or the section speeds become stale, on the server's clock. */
  validUntil: number;
  /** Active, unexpired and of a selected kind, at any distance. */
  activeIncidents: readonly LocatedIncident[];
  incidents: WatchedIncident[];
  cameras: SpeedCamera[];
  slowSections: SlowSection[];
  exits: Exit[];
}

/** Traffic below this speed is a traffic queue. */
export const TRAFFIC_QUEUE_SPEED_KMH = 40;
const TILE_DIAGONAL_M = 3300;

const WATCHED_INPUT_NAMES = [
  'settings',
  'incidents',
  'cameras',
  'sections',
  'sectionSpeeds',
  'routes',
  'serverClockOffsetMs',
] as const;

/** Returns `previous` when both lists hold the same items, so that a screen need not render again. */
export function reuseEqualList<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): readonly Item[] {
  const isEqual =
    previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}

function toWatchedIncident(incident: LocatedIncident): WatchedIncident {
  const otherPlacements: RoadPlacement[] = (incident.candidateOsmWayIds ?? [])
    .filter((osmWayId) => osmWayId !== incident.osmWayId)
    .map((osmWayId) => ({ ...incident, osmWayId }));
  if (incident.oppositePlacement !== null) otherPlacements.push(incident.oppositePlacement);
  return { incident, otherPlacements };
}

function listExits({ routes }: AlertInputs): Exit[] {
  return routes
    .flatMap(({ carriageways }) => carriageways)
    .flatMap(({ facilities }) => facilities)
    .flatMap(({ kind, name, exit }) =>
      kind === 'interchange' && exit !== null ? { ...exit, extent: null, name } : [],
    );
}

function listSlowSections(inputs: AlertInputs, serverTimeMs: number): SlowSection[] {
  if (!inputs.settings.kinds.includes('congestion')) return [];
  return inputs.sections.flatMap((section) => {
    const speedKmh = getSectionSpeedKmh(inputs.sectionSpeeds, section.id, serverTimeMs);
    return speedKmh !== null && speedKmh < TRAFFIC_QUEUE_SPEED_KMH ? { section, speedKmh } : [];
  });
}

/** Returns `previous` while it is still valid. */
export function updateWatchedItems(
  previous: WatchedItems | null,
  inputs: AlertInputs,
  position: Position | null,
  nowMs: number,
): WatchedItems {
  const serverTimeMs = nowMs + inputs.serverClockOffsetMs;
  const tileKey = position && getTileKey(getTileId(position));
  if (
    previous?.tileKey === tileKey &&
    serverTimeMs < previous.validUntil &&
    WATCHED_INPUT_NAMES.every((name) => previous.inputs[name] === inputs[name])
  ) {
    return previous;
  }

  const { settings } = inputs;
  const ruler = createRuler(position?.lat ?? 0);
  const isWithin = (placement: RoadPlacement, rangeM: number): boolean =>
    position !== null &&
    ruler.distance(toLonLat(position), toLonLat(placement)) <=
      rangeM + TILE_DIAGONAL_M + (placement.extent?.lengthM ?? 0);
  const radiusM = settings.radiusKm * 1000;
  const isInRange = (placement: RoadPlacement): boolean =>
    isWithin(placement, Math.max(radiusM, MAX_PATH_LENGTH_M));

  const activeIncidents = inputs.incidents.filter(
    ({ status, expiresAt, kind }) =>
      status === 'active' && expiresAt > serverTimeMs && settings.kinds.includes(kind),
  );
  const slowSections = listSlowSections(inputs, serverTimeMs);
  const speedsStaleAt = inputs.sectionSpeeds.measuredAt + MAX_SECTION_SPEED_AGE_MS + 1;
  return {
    inputs,
    tileKey,
    validUntil: activeIncidents.reduce(
      (earliest, { expiresAt }) => Math.min(earliest, expiresAt),
      slowSections.length > 0 ? speedsStaleAt : Infinity,
    ),
    activeIncidents: reuseEqualList(previous?.activeIncidents ?? [], activeIncidents),
    incidents: activeIncidents.filter(isInRange).map(toWatchedIncident),
    cameras: settings.speedCamerasOn
      ? inputs.cameras.filter((item) => isWithin(item, radiusM))
      : [],
    slowSections: slowSections.filter(({ section }) => isInRange(section)),
    exits: listExits(inputs).filter(isInRange),
  };
}
