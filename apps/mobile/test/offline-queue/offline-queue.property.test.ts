import { authEndpoints } from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { reportEndpoints } from '@traffic/core/api/reports';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import * as fc from 'fast-check';
import { createFakeServer, createProfile } from '../community/fake-server';
import { CREATED_RESPONSE, createReportOperation } from '../community/report-fixtures';
import { createPhoneSimulation, flushPromises, type Delivery } from './phone-simulation';

const USER_IDS = ['user-a', 'user-b'];

/** The note identifies a report, and the token is the user's id. */
interface Report {
  note: string;
  userId: string | undefined;
  photoBase64: string | null;
}

async function createScenario() {
  const server = createFakeServer();
  const phone = await createPhoneSimulation(server);
  const postsByKey = new Map<string, Report>();
  const acceptedReports: Report[] = [];
  const state = { submissionCount: 0, isServerFailing: false, repeatedRequestCount: 0 };

  server.handleEndpoint(authEndpoints.signOut);
  server.handleEndpoint(reportEndpoints.createIncident, ({ token: userId, body }) => {
    if (state.isServerFailing) throw new ApiError('service_unavailable', 'The database is down.');
    if (body.note.startsWith('refused')) throw new ApiError('content_not_allowed', 'Filtered.');
    const key = `${userId} ${body.idempotencyKey}`;
    if (postsByKey.has(key)) state.repeatedRequestCount++;
    else postsByKey.set(key, { note: body.note, userId, photoBase64: body.photoBase64 });
    return CREATED_RESPONSE;
  });

  function submitReport(hasPhoto: boolean, isRefused: boolean) {
    const userId = phone.process.account.store.getState().profile?.id;
    if (!userId) return;
    const note = `${isRefused ? 'refused' : 'valid'} ${++state.submissionCount}`;
    const photoUri = hasPhoto ? `file:///${note}.jpg` : null;
    // The Report screen closes only when this resolves, so only then may the user rely on it.
    void phone.process.offlineQueue
      .enqueueWrite({ operation: createReportOperation(note), photoUri })
      .then(() => acceptedReports.push({ note, userId, photoBase64: photoUri && btoa(photoUri) }));
  }

  async function switchAccount(id: string | null) {
    const { account } = phone.process;
    await account.signOut();
    if (id) await account.signIn({ token: id, profile: createProfile({ id }), isNewUser: false });
  }

  return { phone, state, postsByKey, acceptedReports, submitReport, switchAccount };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

function defineStep<Value>(
  name: string,
  weight: number,
  values: fc.Arbitrary<Value>,
  runStep: (scenario: Scenario, value: Value) => unknown,
) {
  const arbitrary = values.map((value) => ({
    run: (scenario: Scenario) => runStep(scenario, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { weight, arbitrary };
}

const noValue = fc.constant(null);
const deliveries = fc.constantFrom<Delivery>('respond', 'loseRequest', 'loseResponse');
const durationsMs = fc.constantFrom(1000, 5000, 30_000, 2 * MINUTE_MS, 13 * HOUR_MS);
const steps = fc.oneof(
  defineStep('submit', 4, fc.tuple(fc.boolean(), fc.nat(4)), (scenario, [hasPhoto, variant]) =>
    scenario.submitReport(hasPhoto, variant === 4),
  ),
  defineStep('deliver', 6, deliveries, ({ phone }, delivery) => phone.deliverRequest(delivery)),
  defineStep('commitStorage', 5, noValue, ({ phone }) => phone.commitStorage()),
  defineStep('restart', 2, noValue, ({ phone }) => phone.restartProcess()),
  defineStep('reconnect', 2, noValue, ({ phone }) => phone.process.offlineQueue.retryNow()),
  defineStep('wait', 3, durationsMs, ({ phone }, durationMs) => phone.advanceClock(durationMs)),
  defineStep('failServer', 1, fc.boolean(), ({ state }, value) => (state.isServerFailing = value)),
  defineStep('switchAccount', 1, fc.constantFrom(...USER_IDS, null), (scenario, id) =>
    scenario.switchAccount(id),
  ),
);

test('each report is posted once, by its user and with its photo, or its user is told why not', async () => {
  jest.useFakeTimers();
  const observedCases = new Set<string>();

  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 50, size: 'max' }), async (stepList) => {
      const scenario = await createScenario();
      const { phone, state } = scenario;
      await scenario.switchAccount('user-a');
      for (const step of stepList) {
        await step.run(scenario);
        await flushPromises();
      }

      state.isServerFailing = false;
      for (const userId of USER_IDS) {
        await scenario.switchAccount(userId);
        phone.process.offlineQueue.retryNow();
        await phone.runUntilIdle();
      }
      await phone.restartProcess();

      const { writes, failures } = phone.process.offlineQueue.store.getState();
      const posts = [...scenario.postsByKey.values()];
      expect(writes).toEqual([]);
      expect(phone.photoFiles.contents.size).toBe(0);
      expect(new Set(posts.map(({ note }) => note)).size).toBe(posts.length);
      for (const report of scenario.acceptedReports) {
        const post = posts.find(({ note }) => note === report.note);
        const failure = failures.find(
          ({ operation }) => operation.type === 'report' && operation.note === report.note,
        );
        if (post) expect(post).toEqual(report);
        else expect(failure?.userId).toBe(report.userId);
        if (failure && report.note.startsWith('valid')) expect(failure.reason).toBe('expired');
        observedCases.add(failure?.reason ?? 'posted');
      }
      if (state.repeatedRequestCount > 0) observedCases.add('repeated');
    }),
    { seed: 20270107, numRuns: 300 },
  );

  expect([...observedCases].sort()).toEqual([
    'content_not_allowed',
    'expired',
    'posted',
    'repeated',
  ]);
});
