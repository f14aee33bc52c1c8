import { MINUTE_MS } from '@traffic/core/time/clock';
import { act, screen } from 'expo-router/testing-library';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import { CommunityProvider } from '../../src/features/community/community-provider';
import { IncidentDetailScreen } from '../../src/features/incident-detail/incident-detail-screen';
import { createFakeServer } from '../conditions/conditions-fixture';
import { advanceClock } from '../map/advance-clock';
import { renderScreens } from '../support/render-screen';
import { createTestApplication } from '../support/test-application';

const INCIDENT_ID = '7d1f0c52-3b1e-4a57-9c1d-2f6a8e4b9a10';
const ROUTES = {
  'incident/[id]': () => (
    <CommunityProvider>
      <IncidentDetailScreen />
    </CommunityProvider>
  ),
};

async function renderDetail({ synced = null, served = null }) {
  const { fetch, bodyByPath } = createFakeServer();
  const { application, adapters } = await createTestApplication({ fetch });
  const syncIncident = (fields) =>
    application.incidentSync.store.setState({
      incidents: fields ? [buildIncident({ id: INCIDENT_ID, ...fields })] : [],
    });
  const serveIncident = (fields) => {
    bodyByPath[`/v1/incidents/${INCIDENT_ID}`] = fields && {
      incident: buildIncident({ id: INCIDENT_ID, ...fields }),
      photoPath: fields.photoId ? `/v1/photos/${fields.photoId}` : null,
      isOwn: false,
      hasPoster: true,
      ownVotes: [],
    };
  };
  syncIncident(synced);
  serveIncident(served);
  await renderScreens(application, ROUTES, `/incident/${INCIDENT_ID}`);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { adapters, syncIncident, serveIncident };
}

beforeEach(() => jest.useFakeTimers());

test('shows a cached incident without the server, and updates its counts and age', async () => {
  const synced = { text: 'Two cars', createdAt: Date.now() - 12 * MINUTE_MS };
  const { adapters, syncIncident } = await renderDetail({ synced });
  for (const text of ['Accident', 'Zhongshan Road', 'Community report', 'Two cars', '12 min ago']) {
    expect(screen.getByText(text)).toBeVisible();
  }

  await act(() => syncIncident({ ...synced, thankCount: 4, clearedVoteCount: 2 }));
  await advanceClock(adapters, 50 * MINUTE_MS);

  expect(screen.getByTestId('thank-count')).toHaveTextContent('4');
  expect(screen.getByTestId('cleared-count')).toHaveTextContent('2');
  expect(screen.getByText('1 h ago')).toBeVisible();
});

test('loads an incident outside the subscription, with its photo', async () => {
  await renderDetail({ served: { photoId: 'photo-1' } });

  expect((await screen.findByTestId('incident-photo')).props.source).toEqual([
    { uri: 'https://server.test/v1/photos/photo-1' },
  ]);
});

test('names the county of a text-only incident', async () => {
  await renderDetail({ served: { lat: null, lon: null, county: '新竹縣' } });

  expect(await screen.findByText('Hsinchu County · Zhongshan Road')).toBeVisible();
});

test('says why an incident has left the map, and offers no votes on it', async () => {
  const { syncIncident, serveIncident } = await renderDetail({ synced: {}, served: {} });
  expect(screen.getByTestId('vote-thank')).toBeVisible();

  serveIncident({ status: 'cleared' });
  await act(() => syncIncident(null));

  expect(await screen.findByText('This incident has been cleared.')).toBeVisible();
  expect(screen.queryByTestId('vote-thank')).toBeNull();
});

test('labels an approximate closure that drivers have reported cleared', async () => {
  await renderDetail({
    synced: {
      source: 'official',
      summary: { isClosure: true },
      clearedVoteCount: 3,
      accuracyM: 500,
    },
  });

  expect(screen.getByRole('heading', { name: 'Road closed' })).toBeVisible();
  expect(screen.getByText(/^Reported cleared/)).toBeVisible();
  expect(screen.getByText('The position is approximate, within 500 m.')).toBeVisible();
});

test('explains an unknown id', async () => {
  await renderDetail({});

  expect(await screen.findByText('This incident is no longer available')).toBeVisible();
});
