import { blockEndpoints } from '@traffic/core/api/blocks';
import { reportEndpoints } from '@traffic/core/api/reports';
import { referralEndpoints, userEndpoints } from '@traffic/core/api/users';
import { act, screen } from '@testing-library/react-native';
import { ProfileScreen } from '../../src/features/profile/profile-screen';
import {
  advanceTime,
  createCommunityApplication,
  enterText,
  pressButton,
  renderCommunityScreens,
} from '../community/community-application';
import { createReportOperation, REPORT } from '../community/report-fixtures';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'trafficalert' } },
}));

async function renderProfile(url = '/profile') {
  const context = await createCommunityApplication({ profile: { thankCount: 12 } });
  const { application, server } = context;
  server.handleEndpoint(blockEndpoints.listBlocks, () => ({ blocks: [] }));
  server.handleEndpoint(reportEndpoints.listOwnReports, ({ cursor }) => ({
    reports: [...(cursor ? 'e' : 'abcd')].map((id) => ({ ...REPORT, id })),
    nextCursor: cursor ? null : 'd',
  }));
  await renderCommunityScreens(application, { profile: ProfileScreen, redeem: ProfileScreen }, url);
  return context;
}

test('shows the account, pages through own reports and shares a link with the code', async () => {
  const { adapters } = await renderProfile();
  expect(screen.getByTestId('thanks-received')).toHaveTextContent('12');
  expect(screen.queryByText('Moderation')).toBeNull();
  expect(screen.getAllByTestId('own-report')).toHaveLength(3);
  await pressButton('Show all');
  await pressButton('Show more');
  expect(screen.getAllByTestId('own-report')).toHaveLength(5);

  await pressButton('Share');
  expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/code AB12CD .* https:\/\/server\.test\/redeem\?code=AB12CD&/),
  );
});

test('a link fills in the code, and Redeem accepts it as people type it', async () => {
  const { server } = await renderProfile('/redeem?code=ZZ99ZZ');
  expect(screen.getByLabelText('Redeem a code')).toHaveDisplayValue('ZZ99ZZ');
  server.refuseEndpoint(referralEndpoints.redeemReferral, 'referral_code_not_found');
  await pressButton('Redeem');
  expect(screen.getByRole('alert')).toHaveTextContent('Code not found');

  const redeem = server.handleEndpoint(referralEndpoints.redeemReferral, () => ({
    ...server.profile,
    adFree: true,
  }));
  await enterText('Redeem a code', ' ｘｙ7 8ｚw');
  await pressButton('Redeem');
  expect(redeem.mock.calls).toMatchObject([[{ body: { code: 'XY78ZW' } }]]);
  expect(screen.getByText('You’re ad-free')).toBeVisible();
});

test('a failed deletion keeps the account, and a successful one leaves nothing on the phone', async () => {
  const { application, adapters, server } = await renderProfile();
  const request = { operation: createReportOperation('secret note'), photoUri: 'file:///a.jpg' };
  await act(() => application.community.offlineQueue.enqueueWrite(request));
  await advanceTime();
  expect(screen.getByText('Congestion report')).toBeVisible();

  await pressButton('Delete account');
  await pressButton('Delete account');
  expect(screen.getByTestId('toast')).toHaveTextContent(/No connection/);
  expect(screen.getByText('Driver A')).toBeVisible();
  expect([...adapters.storage.values].join()).toContain('secret note');

  server.handleEndpoint(userEndpoints.deleteAccount);
  await pressButton('Delete account');
  await pressButton('Delete account');
  expect(screen.getByText('You’re not signed in')).toBeVisible();
  expect([...adapters.storage.values].join()).not.toMatch(/secret note|Driver A|a@example/);
  expect([...adapters.secureStorage.values, ...adapters.photoFiles.contents]).toEqual([]);
});
