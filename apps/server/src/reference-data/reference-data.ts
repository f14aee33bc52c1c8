/** The input of `importDataset`. Route names are as `parseRouteName` returns them: 國道1號, 台61線. */
import type { RouteDirection } from '@traffic/core/api/incident';
import type { LonLat, Position } from '@traffic/core/geo/geometry';
import type { RoadClass } from '@traffic/core/roads/road-attributes';

export interface ReferenceWay {
  osmWayId: number;
  roadClass: RoadClass;
  /** For a one-way road, in the direction of travel. */
  path: LonLat[];
  /** One id per vertex of `path`. Ways connect where they share an id. */
  nodeIds: number[];
  /** As tagged: `1` is 國道1號 on a motorway, and 台1線 on a trunk or primary road. */
  ref?: string;
  /** A motorway with 高架 in its name is a route of its own, such as 國道1號高架. */
  name?: string;
  nameEn?: string;
  /** Alternative names, and those of the way's bridge or tunnel. */
  otherNames?: string[];
  isLink?: boolean;
  isOneWay?: boolean;
  isTunnel?: boolean;
  isRoundabout?: boolean;
  /** Defaults to false on motorways and trunk roads. */
  isScooterAllowed?: boolean;
}

export interface ReferenceMilepost extends Position {
  route: string;
  km: number;
}

export interface ReferenceFacility {
  kind: 'interchange' | 'service_area';
  /** The full name, such as 內壢交流道. */
  name: string;
  route: string;
  km: number;
  position: Position | null;
}

export interface ReferenceSection {
  id: string;
  route: string;
  direction: RouteDirection;
  startName: string;
  endName: string;
  startKm: number;
  endKm: number;
  /** Without a shape, the section is placed by its kilometres. */
  shape: LonLat[] | null;
}

/** A row of the police agency's list. */
export interface ReferenceCamera {
  /** Identifies the row in the import's report. */
  rowNumber: number;
  position: Position | null;
  /** May hold a route, a kilometre or a range, and 區間測速. */
  address: string;
  /** As published: 北向南, 南北雙向, 南向60北向70. */
  directionText: string;
  speedLimitKmh: number | null;
}

export interface ReferenceData {
  /** Iterated more than once. */
  ways: Iterable<ReferenceWay>;
  mileposts: ReferenceMilepost[];
  facilities: ReferenceFacility[];
  sections: ReferenceSection[];
  cameras: ReferenceCamera[];
}

export type ProgressReporter = (message: string) => void;
