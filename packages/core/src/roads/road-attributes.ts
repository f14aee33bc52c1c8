import type { BilingualName, RouteDirection } from '../api/incident.ts';

/** OpenStreetMap `highway` values without `_link`, in descending order of importance. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

export const OPPOSITE_DIRECTION: Record<RouteDirection, RouteDirection> = {
  north: 'south',
  south: 'north',
  east: 'west',
  west: 'east',
};

/** What a road tile stores about a way, apart from its geometry. */
export interface RoadAttributes {
  osmWayId: number;
  roadClass: RoadClass;
  /** A ramp or a slip road. */
  isLink: boolean;
  /** Traffic flows only in the order of the coordinates. */
  isOneWay: boolean;
  isTunnel: boolean;
  isRoundabout: boolean;
  isScooterAllowed: boolean;
  /** The way's own name: 中山高速公路, 忠孝東路四段. */
  name: BilingualName | null;
  /** The numbered route: 國道1號, 台61線, 縣道106. */
  routeName: BilingualName | null;
  /** The route's signed direction for travel in the order of the coordinates. */
  direction: RouteDirection | null;
}

/** The main line of a freeway or an expressway. */
export function isControlledAccess({
  roadClass,
  isLink,
}: Pick<RoadAttributes, 'roadClass' | 'isLink'>): boolean {
  return !isLink && (roadClass === 'motorway' || roadClass === 'trunk');
}
