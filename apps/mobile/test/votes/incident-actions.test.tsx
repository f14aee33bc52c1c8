import { blockEndpoints } from '@traffic/core/api/blocks';
import { reportEndpoints, type IncidentDetail } from '@traffic/core/api/reports';
import { voteEndpoints } from '@traffic/core/api/votes';
import { act, screen } from '@testing-library/react-native';
import { SignInScreen } from '../../src/features/account/sign-in-screen';
import { IncidentActions } from '../../src/features/votes/incident-actions';
import { StillTherePrompt } from '../../src/features/votes/still-there-prompt';
import {
  advanceTime,
  completeSignIn,
  createCommunityApplication,
  enterText,
  pressButton,
  renderCommunityScreens,
  type CommunityOptions,
} from '../community/community-application';
import {
  acceptReports,
  createReportOperation,
  REPORT,
  REPORT_DETAIL,
} from '../community/report-fixtures';

const routes = {
  index: StillTherePrompt,
  detail: () => <IncidentActions incident={REPORT} />,
  'sign-in': SignInScreen,
};

async function renderVotes(
  url: string,
  options: CommunityOptions = {},
  detail: Partial<IncidentDetail> = {},
) {
  const context = await createCommunityApplication(options);
  const { application, server } = context;
  const getDetail = server.handleEndpoint(reportEndpoints.getIncident, () => ({
    ...REPORT_DETAIL,
    ...detail,
  }));
  const vote = server.handleEndpoint(voteEndpoints.vote, ({ body }) => ({
    ...REPORT_DETAIL,
    ownVotes: [body.type],
  }));
  await renderCommunityScreens(application, routes, url);
  const passIncident = (incident = REPORT) =>
    act(() => application.community.stillThere.offerPrompt(incident));
  return { ...context, vote, getDetail, passIncident };
}

describe('incident actions', () => {
  test('a vote opens the sign-in and resumes after it, but not after a cancellation', async () => {
    const { server, vote } = await renderVotes('/detail', { isSignedIn: false });
    await pressButton('Mark cleared');
    await pressButton('Back');
    await pressButton('Thank');
    await completeSignIn(server);
    expect(vote.mock.calls).toMatchObject([[{ token: 'token-a', body: { type: 'thank' } }]]);
    expect(screen.getByText('Thanked')).toBeVisible();
  });

  test('a flag carries its reason, and a block asks first', async () => {
    const { server, vote } = await renderVotes('/detail');
    const block = server.handleEndpoint(blockEndpoints.block, () => ({
      id: 'block-1',
      reportKind: 'accident',
      reportCreatedAt: 0,
      createdAt: 0,
    }));
    await pressButton('Flag');
    await pressButton('Duplicate');
    expect(vote.mock.calls).toMatchObject([[{ body: { type: 'flag', reason: 'duplicate' } }]]);

    await pressButton('Block poster');
    await pressButton('Cancel');
    await pressButton('Block poster');
    await pressButton('Block');
    expect(block.mock.calls).toMatchObject([[{ id: REPORT.id }]]);
    expect(screen.queryByTestId('incident-actions')).toBeNull();
  });

  test('an offline vote is refused with a toast and never sent later', async () => {
    const { server, vote, adapters } = await renderVotes('/detail');
    server.isReachable = false;
    await act(() => adapters.network.setOnline(false));
    await pressButton('Thank');
    expect(screen.getByTestId('toast')).toHaveTextContent(/No connection/);

    server.isReachable = true;
    await act(() => adapters.network.setOnline(true));
    await advanceTime(40_000);
    expect(vote).not.toHaveBeenCalled();
  });

  test('a report sent from this phone is recognized offline, until the user signs out', async () => {
    const { application, server } = await createCommunityApplication();
    acceptReports(server);
    await application.community.offlineQueue.enqueueWrite({ operation: createReportOperation() });
    await renderCommunityScreens(application, routes, '/detail');
    expect(screen.getByRole('button', { name: 'Edit note' })).toBeVisible();
    await act(() => application.community.account.signOut());
    expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();
  });

  test('an own report offers Edit note, which waits offline, and Delete', async () => {
    const { server } = await renderVotes('/detail', {}, { isOwn: true });
    expect(screen.queryByRole('button', { name: 'Thank' })).toBeNull();
    await pressButton('Edit note');
    await enterText('Note (optional)', 'Two cars');
    await pressButton('Save');
    expect(screen.getByText('Note waiting to send: “Two cars”')).toBeVisible();

    const deletion = server.handleEndpoint(reportEndpoints.deleteIncident);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(deletion.mock.calls).toMatchObject([[{ id: REPORT.id }]]);
  });
});

describe('"Still there?" prompt', () => {
  test.each([
    ['Still there', 'thank'],
    ['Cleared', 'cleared'],
  ])('%s casts a %s vote', async (label, type) => {
    const { vote, passIncident } = await renderVotes('/');
    await passIncident();
    await pressButton(label);
    expect(vote.mock.calls).toMatchObject([[{ id: REPORT.id, body: { type } }]]);
    expect(screen.queryByTestId('still-there-prompt')).toBeNull();
  });

  test('dismisses itself, asks once, and tells the server nothing', async () => {
    const { adapters, vote, getDetail, passIncident } = await renderVotes('/');
    await passIncident();
    expect(screen.getByText('Still there?')).toBeVisible();
    await advanceTime(10_000);
    const fix = { ...REPORT, timeMs: Date.now(), speedMps: 20, accuracyM: 5 };
    await act(() => adapters.location.emitFix(fix));
    await passIncident();
    expect(screen.queryByTestId('still-there-prompt')).toBeNull();
    expect([...vote.mock.calls, ...getDetail.mock.calls]).toEqual([]);
  });

  test.each([
    ['it is turned off', { settings: { stillTherePromptOn: false } }, 'community'],
    ['the user is signed out', { isSignedIn: false }, 'community'],
    ['the incident is official', {}, 'official'],
  ] as const)('does not appear when %s', async (_, options, source) => {
    const { passIncident } = await renderVotes('/', options);
    await passIncident({ ...REPORT, source });
    expect(screen.queryByTestId('still-there-prompt')).toBeNull();
  });
});
