import { getBearing, getDistanceM, movePosition, TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import { findCounty } from '../../src/features/map/list/county-lookup';
import { getFittingZoom, getFollowCamera } from '../../src/features/map/map-camera';
import { createPinIndex } from '../../src/features/map/pin-index';

const VEHICLE = { lat: 25, lon: 121.5, heading: 90 };
const LAYOUT = { width: 400, height: 800, clearArea: { x: 0, y: 100, width: 400, height: 600 } };

describe('getFollowCamera', () => {
  test('centres the vehicle with north up and fits the radius in Around mode', () => {
    const { camera, vehiclePoint } = getFollowCamera(VEHICLE, 'around', 3000, LAYOUT);
    expect(vehiclePoint).toEqual({ x: 200, y: 400 });
    expect(camera).toMatchObject({ center: { lat: 25, lon: 121.5 }, bearing: 0 });
    expect(camera.zoom).toBeCloseTo(12.21, 2);
  });

  test('looks along the heading in Ahead mode, by the distance of the vehicle from the centre', () => {
    const { camera, vehiclePoint } = getFollowCamera(VEHICLE, 'ahead', 3000, LAYOUT);
    const offsetM = getDistanceM(VEHICLE, camera.center);
    expect(camera.bearing).toBe(90);
    expect(getBearing(VEHICLE, camera.center)).toBeCloseTo(90);
    expect(getFittingZoom(25, offsetM, vehiclePoint.y - 400)).toBeCloseTo(camera.zoom, 1);
  });

  test('returns a finite camera when panels cover the whole map', () => {
    const layout = { ...LAYOUT, clearArea: { x: 0, y: 300, width: 400, height: 0 } };
    const { camera } = getFollowCamera(VEHICLE, 'ahead', 20_000, layout);
    expect([camera.zoom, camera.center.lat, camera.center.lon].every(Number.isFinite)).toBe(true);
  });
});

describe('createPinIndex', () => {
  const roadworks = buildIncident({ id: 'roadworks', kind: 'roadworks' });
  const listPins = (incidents, zoom) =>
    createPinIndex(incidents).listPins({ box: TAIWAN_BOX, zoom });

  test('clusters close incidents under the most urgent kind, until the expansion zoom', () => {
    const incidents = [roadworks, buildIncident(movePosition(VEHICLE, 500, 0))];
    const pins = listPins(incidents, 9);
    expect(pins).toMatchObject([{ incidentCount: 2, kind: 'accident' }]);
    expect(listPins(incidents, pins[0].expansionZoom)).toHaveLength(2);
  });

  test('draws incidents at one position side by side, so that each can be tapped', () => {
    const incidents = [roadworks, buildIncident()];
    const [cluster] = listPins(incidents, 15);
    expect(listPins(incidents, cluster.expansionZoom).map(({ column }) => column)).toEqual([
      -0.5, 0.5,
    ]);
  });
});

test.each([
  [25.034, 121.565, '台北市'],
  [25.012, 121.465, '新北市'],
  [23.48, 120.45, '嘉義市'],
  [24, 119.9, null],
])('findCounty(%d, %d) returns %s', (lat, lon, expected) => {
  expect(findCounty({ lat, lon })).toBe(expected);
});
