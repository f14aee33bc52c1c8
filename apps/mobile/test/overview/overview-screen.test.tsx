import { MINUTE_MS } from '@traffic/core/time/clock';
import { fireEvent, screen } from 'expo-router/testing-library';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import { OverviewScreen } from '../../src/features/overview/overview-screen';
import { createFakeServer } from '../conditions/conditions-fixture';
import { advanceClock } from '../map/advance-clock';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

async function renderOverview(fetch = createFakeServer().fetch) {
  const { application, adapters } = await createTestApplication({ fetch });
  application.incidentSync.store.setState({
    incidents: [buildIncident({ roadName: '國道1號', direction: 'south', milepostKm: 14.2 })],
    sectionSpeeds: { measuredAt: Date.now(), speedsKmh: { s1: 100, s2: 25, s3: 100 } },
  });
  await renderScreens(application, { index: OverviewScreen });
  return adapters;
}

beforeEach(() => jest.useFakeTimers());

test('shows the speeds, travel times and incidents of the chosen direction', async () => {
  await renderOverview();
  await fireEvent.press(await screen.findByText('Freeway 1'));

  expect(screen.getByText('End to end: 30 km · 36 min')).toBeVisible();
  expect(screen.getAllByTestId('speed-row')[1]).toHaveTextContent('25 km/h · 10 km · 24 min');
  expect(screen.getByRole('button', { name: 'Accident, 14.2K' })).toBeVisible();

  await fireEvent.press(screen.getByRole('radio', { name: 'Northbound' }));
  expect(screen.getAllByTestId('facility-row')[0]).toHaveTextContent(/Elm Interchange/);
  expect(screen.queryByText('Accident')).toBeNull();
});

test('drops speeds and travel times when they become stale', async () => {
  const adapters = await renderOverview();
  await fireEvent.press(await screen.findByText('Freeway 1'));

  await advanceClock(adapters, 11 * MINUTE_MS);

  expect(screen.getByText(/No live speeds/)).toBeVisible();
  expect(screen.queryByText(/km\/h|min/)).toBeNull();
});

test('offers a retry when the routes cannot be downloaded', async () => {
  const server = createFakeServer();
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await renderOverview(fetch);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  fetch.mockImplementation(server.fetch);
  await fireEvent.press(retryButton);

  expect(await screen.findByText('Alder – Elm')).toBeVisible();
});
