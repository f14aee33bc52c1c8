/** `dataset…` tables hold the current and the previous import. `road…` views show the current one. */
import type { RouteDirection } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';
import type { RoadClass } from '@traffic/core/roads/road-attributes';
import type { JSONColumnType } from 'kysely';
import type { Route } from './route.ts';

export interface WayTable {
  datasetVersion: number;
  osmWayId: number;
  roadClass: RoadClass;
  isLink: boolean;
  /** Traffic follows the order of the vertices. */
  isOneWay: boolean;
  isTunnel: boolean;
  isRoundabout: boolean;
  isScooterAllowed: boolean;
  /** As tagged, such as `1;106甲`. */
  ref: string | null;
  /** The way's own name, such as 雪山隧道. */
  name: string | null;
  nameEn: string | null;
  /** Every name after `normalizeName`, with and without its section. Search it with `@>` or `&&`. */
  searchNames: string[];
  /** For a ramp of a freeway or an expressway: 國道1號內壢交流道, 台61線匝道. */
  rampName: string | null;
  /** Freeways and provincial highways. `direction` and `milepostsKm` refer to the first. */
  routes: string[];
  /** The signed direction of travel in the order of the vertices. */
  direction: RouteDirection | null;
  /** One value per vertex; null in a gap of the route's mileposts. */
  milepostsKm: (number | null)[] | null;
  /** One value per vertex. Two ways connect when these overlap. */
  nodeIds: number[];
  /** A PostGIS LineString with SRID 4326. */
  geometry: string;
}

/** The point where a ramp leaves or joins a carriageway. */
export interface Ramp extends Position {
  type: 'exit' | 'entrance';
  direction: RouteDirection;
  km: number;
  /** The ramp's own way. */
  osmWayId: number;
  /** That way's name, which may start with the name of its facility. */
  name?: string;
  /** For an exit that leads only back to its route, or only between a freeway and its viaduct. */
  leadsTo?: 'same_route' | 'other_level';
}

export interface Facility extends Position {
  kind: 'interchange' | 'service_area' | 'tunnel' | 'bridge';
  /** The full name, spelled with 台: 內壢交流道, 湖口服務區, 雪山隧道. */
  name: string;
  nameEn: string;
  route: string;
  /** For a tunnel or a bridge, the lower kilometre. */
  km: number;
  endKm: number | null;
  ramps: Ramp[];
}

interface FacilityTable extends Omit<Facility, 'ramps'> {
  datasetVersion: number;
  ramps: JSONColumnType<Ramp[]>;
}

interface RouteTable extends Omit<Route, 'carriageways'> {
  datasetVersion: number;
  carriageways: JSONColumnType<Route['carriageways']>;
}

declare module '../database/database.ts' {
  interface Tables {
    datasets: { version: number };
    datasetWays: WayTable;
    datasetRoutes: RouteTable;
    datasetFacilities: FacilityTable;
    roadWays: WayTable;
    roadRoutes: RouteTable;
    roadFacilities: FacilityTable;
    /** Names are spelled with 台. `geometry` is a MultiPolygon, accurate to about 100 m. */
    townships: { county: string; name: string; geometry: string };
  }
}
