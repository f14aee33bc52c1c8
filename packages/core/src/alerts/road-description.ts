import { UNKNOWN_ROAD_NAME } from '../api/incident.ts';
import type { RoadDescription } from '../incidents/incident-text.ts';
import { OPPOSITE_DIRECTION } from '../roads/road-attributes.ts';
import { getMilepostKm, type RoadPosition } from '../roads/road-edge.ts';
import type { Alert } from './alert.ts';
import type { CurrentRoad } from './alert-view.ts';

/** A national freeway or a provincial highway. */
export function isHighwayName(roadName: string): boolean {
  return /^(國道|台)\d/.test(roadName);
}

export function describeRoadPosition(position: RoadPosition): CurrentRoad {
  const { way, isReversed } = position.edge;
  // Drivers know a county road by its street name, not by its number.
  const name = isHighwayName(way.routeName?.zh ?? '') ? way.routeName : (way.name ?? way.routeName);
  return {
    osmWayId: way.osmWayId,
    roadClass: way.roadClass,
    roadName: name?.zh ?? UNKNOWN_ROAD_NAME,
    roadNameEn: name?.en ?? UNKNOWN_ROAD_NAME,
    direction: way.direction && (isReversed ? OPPOSITE_DIRECTION[way.direction] : way.direction),
    milepostKm: getMilepostKm(position),
  };
}

/** Uses the matched road for an alert that names none. Returns null when neither has a name. */
export function describeAlertRoad(alert: Alert): RoadDescription | null {
  if (alert.type === 'sections') {
    const [{ route, direction }] = alert.sections;
    return { roadName: route.zh, roadNameEn: route.en, direction, milepostKm: null };
  }
  if (alert.type === 'incident' && alert.incident.roadName !== UNKNOWN_ROAD_NAME) {
    return alert.incident;
  }
  if (alert.edge === null) return null;
  const road = describeRoadPosition({ edge: alert.edge, offsetM: 0 });
  return road.roadName === UNKNOWN_ROAD_NAME ? null : { ...road, milepostKm: null };
}
