import { moderationEndpoints } from '@traffic/core/api/moderation';
import type { Role } from '@traffic/core/api/users';
import { screen } from '@testing-library/react-native';
import { ModerationScreen } from '../../src/features/moderation/moderation-screen';
import {
  createCommunityApplication,
  pressButton,
  renderCommunityScreens,
} from '../community/community-application';
import { REPORT } from '../community/report-fixtures';

const createAccount = (id: string) => ({ id, displayName: id, isSuspended: false, createdAt: 0 });
const review = {
  incident: { ...REPORT, status: 'hidden', lat: 25.03, lon: 121.56 },
  photoPath: '/v1/photos/1?signature=a',
  poster: createAccount('poster'),
  flags: [
    { reason: 'false', voter: createAccount('voter') },
    { reason: 'false', voter: null },
    { reason: 'offensive', voter: null },
  ],
  clearedVoters: [],
};

async function renderModeration(role: Role) {
  const { application, server } = await createCommunityApplication({ profile: { role } });
  const list = server.handleEndpoint(moderationEndpoints.listHiddenReports, () => ({
    reviews: [review],
    nextCursor: null,
  }));
  await renderCommunityScreens(application, { index: ModerationScreen });
  return { server, list };
}

test('a driver sees no report', async () => {
  const { list } = await renderModeration('driver');
  expect(screen.getByText('For moderators only')).toBeVisible();
  expect(list).not.toHaveBeenCalled();
});

test('a moderator sees the evidence, suspends a voter and removes the report', async () => {
  const { server, list } = await renderModeration('moderator');
  const suspension = server.handleEndpoint(moderationEndpoints.suspendUser);
  const removal = server.handleEndpoint(moderationEndpoints.removeIncident);
  expect(screen.getByTestId('incident-photo')).toBeVisible();
  for (const text of ['25.03000, 121.56000', 'False report × 2', 'Offensive × 1']) {
    expect(screen.getByText(text)).toBeVisible();
  }

  await pressButton('Show voters (1)');
  await pressButton('Suspend voter');
  await pressButton('Suspend');
  expect(suspension.mock.calls).toMatchObject([[{ id: 'voter' }]]);

  list.mockReturnValue({ reviews: [], nextCursor: null });
  await pressButton('Remove');
  await pressButton('Remove');
  expect(removal.mock.calls).toMatchObject([[{ id: REPORT.id }]]);
  expect(screen.getByText('Nothing to review')).toBeVisible();
});
