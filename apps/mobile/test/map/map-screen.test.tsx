import { movePosition, toLonLat } from '@traffic/core/geo/geometry';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import { CommunityProvider } from '../../src/features/community/community-provider';
import { FiltersScreen } from '../../src/features/filters/filters-screen';
import { MapScreen } from '../../src/features/map/map-screen';
import { createFakeServer } from '../conditions/conditions-fixture';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';
import { advanceClock } from './advance-clock';

const TAIPEI = { lat: 25.04, lon: 121.55 };
const ROUTES = {
  index: () => (
    <CommunityProvider>
      <MapScreen />
    </CommunityProvider>
  ),
  filters: FiltersScreen,
  'incident/[id]': () => null,
};

function placeIncident(id, distanceM, bearing, overrides = {}) {
  return buildIncident({ id, ...movePosition(TAIPEI, distanceM, bearing), ...overrides });
}

/** Renders the map on a phone in portrait, in a vehicle that heads north. */
async function renderMap(syncState = {}, { speedKmh = 50, settings = {} } = {}) {
  const { fetch } = createFakeServer();
  const { application, adapters } = await createTestApplication({ fetch }, settings);
  await renderScreens(application, ROUTES);
  await fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  const speedMps = speedKmh / 3.6;
  for (const position of [movePosition(TAIPEI, speedMps * 4, 180), TAIPEI]) {
    await advanceClock(adapters, 4000, { ...position, speedMps, heading: 0 });
  }
  await act(() =>
    application.incidentSync.store.setState({ connectionState: 'live', ...syncState }),
  );
  return application;
}

const listTestIds = (pattern) => screen.queryAllByTestId(pattern).map(({ props }) => props.testID);
const listFeatures = (sourceId) => screen.getByTestId(`source-${sourceId}`).props.data.features;
const fireMapEvent = (name, nativeEvent = {}) =>
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });

beforeEach(() => jest.useFakeTimers());

test('shows the next incident and lists the nearest three ahead', async () => {
  await renderMap({
    incidents: [
      placeIncident('fourth', 4500, 0),
      placeIncident('second', 2000, 0, { kind: 'roadworks' }),
      placeIncident('behind', 300, 180),
      placeIncident('first', 800, 0, { source: 'official' }),
      placeIncident('third', 3200, 0),
    ],
  });

  expect(listTestIds(/^incident-row-/)).toEqual(
    ['first', 'second', 'third'].map((id) => `incident-row-${id}`),
  );
  expect(screen.getByTestId('alert-panel')).toHaveAccessibleName('Accident, 800 m, Zhongshan Road');
});

test('clusters overlapping pins, but never the pin of the next incident', async () => {
  await renderMap({
    incidents: [800, 850, 900].map((distanceM) => placeIncident(`${distanceM}`, distanceM, 0)),
  });

  expect(listTestIds(/^pin-/)).toEqual(['pin-800']);
  expect(screen.getByTestId('cluster')).toHaveAccessibleName('2 incidents. Zoom in');
});

test('labels an official pin, and opens its incident on a tap', async () => {
  await renderMap({ incidents: [placeIncident('a', 2000, 0, { source: 'official' })] });

  await fireEvent.press(screen.getByRole('button', { name: 'Accident, Zhongshan Road, Official' }));

  expect(screen).toHavePathname('/incident/a');
});

test('applies the mode, radius and kinds of Filters at once', async () => {
  await renderMap({
    incidents: [
      placeIncident('behind', 2000, 180),
      placeIncident('far', 4000, 0),
      placeIncident('roadworks', 1000, 0, { kind: 'roadworks' }),
    ],
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Filters: Ahead 5 km' }));
  await fireEvent.press(screen.getByTestId('mode-around'));
  await fireEvent.press(screen.getByRole('radio', { name: '3 km' }));
  await fireEvent(screen.getByLabelText('Roadworks'), 'valueChange', false);
  await fireEvent.press(screen.getByTestId('back'));

  expect(screen.getByTestId('mode-chip')).toHaveTextContent('Around 3 km');
  expect(listTestIds(/^pin-/)).toEqual(['pin-behind']);
});

test('shows all around below 10 km/h, and says so', async () => {
  await renderMap({ incidents: [placeIncident('behind', 1000, 180)] }, { speedKmh: 5 });

  expect(screen.getByText('Slow – showing all around')).toBeVisible();
  expect(screen.getByTestId('pin-behind')).toBeVisible();
});

test('browses after a gesture but not after its own camera move, until Recentre', async () => {
  const application = await renderMap({ incidents: [placeIncident('behind', 30_000, 180)] });
  const setBrowsedBox = jest.spyOn(application.incidentSync, 'setBrowsedBox');

  await fireMapEvent('regionWillChange', { userInteraction: true, animated: true });
  expect(screen.queryByTestId('browsing-chip')).toBeNull();

  await fireMapEvent('regionWillChange', { userInteraction: true, animated: false });
  await fireMapEvent('regionDidChange', { bounds: [121, 24, 122, 25], zoom: 9, bearing: 0 });
  expect(setBrowsedBox).toHaveBeenLastCalledWith({ west: 121, south: 24, east: 122, north: 25 });
  expect(screen.getByTestId('pin-behind')).toBeVisible();

  await fireEvent.press(screen.getByRole('button', { name: 'Recentre' }));
  expect(setBrowsedBox).toHaveBeenLastCalledWith(null);
  expect(screen.queryByTestId('pin-behind')).toBeNull();
});

test('keeps incidents on a blank style when the base map fails, and retries it', async () => {
  await renderMap({ incidents: [placeIncident('a', 2000, 0)] });

  await fireMapEvent('didFailLoadingMap');
  await fireMapEvent('didFinishLoadingStyle');
  expect(screen.getByTestId('map').props.mapStyle).toMatchObject({ version: 8, sources: {} });
  expect(screen.getByTestId('map-camera').props.stop.center[0]).toBeCloseTo(TAIPEI.lon);
  expect(screen.getByTestId('pin-a')).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(screen.getByTestId('map').props.mapStyle).toBe('https://map.test/light');
});

test('draws extents, accuracy circles, known speeds and cameras, with their toggles', async () => {
  const path = [1000, 2000].map((distanceM) => toLonLat(movePosition(TAIPEI, distanceM, 0)));
  const application = await renderMap({
    incidents: [
      placeIncident('range', 1000, 0, { extent: { path, lengthM: 1000, osmWayIds: [] } }),
      placeIncident('approximate', 3000, 0, { accuracyM: 400 }),
    ],
    sectionSpeeds: { measuredAt: Date.now(), speedsKmh: { s1: 100, s2: 25 } },
  });
  expect(listFeatures('incidents').map(({ geometry }) => geometry.type)).toEqual([
    'LineString',
    'Polygon',
  ]);
  expect(listFeatures('section-speeds').map(({ properties }) => properties.minSpeedKmh)).toEqual([
    80, 0,
  ]);
  expect(listFeatures('speed-cameras')).toMatchObject([{ properties: { speedLimit: '100' } }]);
  expect(screen.getByTestId('speed-legend')).toBeVisible();

  await act(() => application.settings.setState({ speedLayerOn: false, speedCamerasOn: false }));

  expect([...listFeatures('section-speeds'), ...listFeatures('speed-cameras')]).toEqual([]);
  expect(screen.queryByTestId('speed-legend')).toBeNull();
});

test('lists text-only incidents of the selected kinds, with the own county first', async () => {
  const buildTextOnly = (id, overrides) => ({
    ...buildIncident({ id, ...overrides }),
    lat: null,
    lon: null,
  });
  const textOnlyIncidents = [
    buildTextOnly('older', { county: '高雄市', createdAt: 2 }),
    buildTextOnly('local', { county: '台北市', createdAt: 1 }),
    buildTextOnly('newer', { createdAt: 3 }),
    buildTextOnly('unselected', { kind: 'roadworks' }),
  ];
  await renderMap({ textOnlyIncidents }, { settings: { kinds: ['accident'] } });

  expect(listTestIds(/^incident-row-/)).toEqual(
    ['local', 'newer', 'older'].map((id) => `incident-row-${id}`),
  );
});

test.each([
  [{ connectionState: 'offline' }, 'Offline – showing last data', /Can’t check/],
  [{ connectionState: 'upgrade_required' }, 'Update the app to get live incidents', /Can’t check/],
  [{ isFeedStale: true }, 'Official data is more than 90 minutes old', /within 5 km ahead/],
])('explains the state %j', async (syncState, expectedNotice, expectedListText) => {
  await renderMap(syncState);

  expect(screen.getByText(expectedNotice)).toBeVisible();
  expect(within(screen.getByTestId('nearest-incidents')).getByText(expectedListText)).toBeVisible();
});

test('toggles the voice and the driving session in landscape, in Chinese', async () => {
  const application = await renderMap({}, { settings: { language: 'zh-TW' } });
  await fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 844, height: 390 } },
  });

  await fireEvent.press(screen.getByRole('button', { name: '關閉語音' }));
  await fireEvent.press(screen.getByRole('button', { name: '開始行車' }));

  expect(application.settings.getState().voiceOn).toBe(false);
  await fireEvent.press(await screen.findByRole('button', { name: '結束行車' }));
  expect(application.driving.store.getState().isSessionActive).toBe(false);
});
