import type { Conditions } from '../../conditions/conditions-repository.ts';
import type { ReferenceData } from '../reference-data.ts';
import type { RoadNetwork } from '../road-network.ts';
import type { WayLister } from './place-camera.ts';
import { buildRoadSections } from './road-sections.ts';
import { buildRouteOverviews } from './route-overviews.ts';
import { buildSpeedCameras } from './speed-cameras.ts';

export async function buildConditions(
  data: ReferenceData,
  network: RoadNetwork,
  listWays: WayLister,
): Promise<{ conditions: Conditions; unsnappedRows: string[] }> {
  const cameraResults = await buildSpeedCameras(data.cameras, network.routes, listWays);
  const sectionResults = buildRoadSections(data.sections, network.routes);
  const camerasById = new Map(
    cameraResults.flatMap(({ cameras }) => cameras.map((camera) => [camera.id, camera])),
  );
  const sections = sectionResults.flatMap(({ section }) => section ?? []);
  return {
    conditions: {
      cameras: [...camerasById.values()],
      sections,
      routes: buildRouteOverviews(network, sections),
    },
    unsnappedRows: [
      ...cameraResults.flatMap(({ row, failure }) =>
        failure === null
          ? []
          : `camera row ${row.rowNumber} (${row.address}, ${row.directionText}): ${failure}`,
      ),
      ...sectionResults.flatMap(({ reference: { id, route, startName, endName }, failure }) =>
        failure === null ? [] : `section ${id} (${route} ${startName}到${endName}): ${failure}`,
      ),
    ],
  };
}
