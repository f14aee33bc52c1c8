/** What the alert engine gives the screens and the Live Activity. Text is already translated. */
import type { IncidentKind, LocatedIncident, RouteDirection } from '../api/incident.ts';
import type { BoundingBox, Position } from '../geo/geometry.ts';
import type { RoadClass } from '../roads/road-attributes.ts';

/** The last plausible location fix, advanced by dead reckoning when fixes are missing. */
export interface Vehicle extends Position {
  /** The last reliable heading, which a stop does not change. Null until the vehicle has moved. */
  heading: number | null;
  speedMps: number;
  isInTunnel: boolean;
  /** Of the last accepted location fix, converted from the receiver's clock to the device's. */
  fixTimeMs: number;
}

/** Fits `formatRoadLine`. */
export interface CurrentRoad {
  osmWayId: number;
  roadClass: RoadClass;
  /** 國道1號, 台61線, a street name or `UNKNOWN_ROAD_NAME`. */
  roadName: string;
  roadNameEn: string;
  direction: RouteDirection | null;
  milepostKm: number | null;
}

export interface NearbyIncident {
  incident: LocatedIncident;
  /** Along the road when `isOnPath`, else in a straight line. 0 inside its extent. */
  distanceM: number;
  isOnPath: boolean;
}

/** An incident, a traffic queue known from section speeds, or a speed camera. */
export interface AlertContent {
  id: string;
  /** Null unless the alert is an incident. */
  incidentId: string | null;
  kind: IncidentKind;
  title: string;
  /** Null inside an extent, and for section speeds, which give no exact distance. */
  distance: { value: string; unit: string; text: string } | null;
  /** The Chinese name, which selects the route shield. */
  roadName: string;
  /** 國道1號 南下 45.2K */
  roadLine: string;
  /** Lanes, the speed limit or the section's speed. May be empty. */
  detail: string;
}

export interface LiveActivityContent extends Pick<
  AlertContent,
  'title' | 'distance' | 'roadLine' | 'detail'
> {
  /** `waiting` lasts until the first location fix and incident data. */
  status: 'alert' | 'clear' | 'waiting' | 'stale';
  /** Null unless `status` is `alert`. */
  kind: IncidentKind | null;
  /** When the system should mark the content as stale, if no update has replaced it. */
  staleAt: number;
}

/** `activeIncidents` and `visibleIncidents` keep their identity while their items are unchanged. */
export interface AlertView {
  vehicle: Vehicle | null;
  /** Null without a confident match. */
  currentRoad: CurrentRoad | null;
  /** Ahead mode shows all around, because the vehicle is below 10 km/h. */
  isSlowFallback: boolean;
  /** Active, unexpired and of a selected kind: the pins while the user browses the map. */
  activeIncidents: readonly LocatedIncident[];
  /** Those that also pass the radius and the mode; all of them until there is a location fix. */
  visibleIncidents: readonly LocatedIncident[];
  /** The nearest three visible incidents. */
  nearestIncidents: readonly NearbyIncident[];
  /** The alert with the highest priority, as in the Live Activity. */
  nextAlert: AlertContent | null;
  /** The area whose incidents the engine needs: the radius, and the freeway ahead. */
  vehicleBox: BoundingBox | null;
}
