/** Converts ways to rows of `dataset_ways`. */
import { getEnglishName } from '../roads/english-name.ts';
import { normalizeName, normalizeSpelling, splitCompoundName } from '../roads/names.ts';
import type { WayTable } from '../roads/road-tables.ts';
import { getWayMileposts } from './calibration/way-mileposts.ts';
import type { ReferenceWay } from './reference-data.ts';
import type { RoadNetwork } from './road-network.ts';

function listSearchNames({ name, otherNames = [] }: ReferenceWay): string[] {
  const names = [name ?? '', ...otherNames].flatMap(splitCompoundName).map(normalizeName);
  return [
    ...new Set(
      names.flatMap((searchName) => [searchName, searchName.replace(/(?<=\D)\d{1,2}段$/, '')]),
    ),
  ];
}

export function toWayRow(
  way: ReferenceWay,
  network: RoadNetwork,
  datasetVersion: number,
): WayTable {
  const { osmWayId, roadClass, name } = way;
  return {
    datasetVersion,
    osmWayId,
    roadClass,
    isLink: way.isLink ?? false,
    isOneWay: way.isOneWay ?? false,
    isTunnel: way.isTunnel ?? false,
    isRoundabout: way.isRoundabout ?? false,
    isScooterAllowed: way.isScooterAllowed ?? (roadClass !== 'motorway' && roadClass !== 'trunk'),
    ref: way.ref ?? null,
    name: name === undefined ? null : normalizeSpelling(name),
    nameEn: name === undefined ? null : getEnglishName(name, way.nameEn),
    searchNames: listSearchNames(way),
    rampName: network.rampNamesByWayId.get(osmWayId) ?? null,
    nodeIds: way.nodeIds,
    geometry: `SRID=4326;LINESTRING(${way.path.map(([lon, lat]) => `${lon} ${lat}`).join()})`,
    ...getWayMileposts(way, network.routes),
  };
}
