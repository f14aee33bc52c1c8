import { DAY_MS } from '@traffic/core/time/clock';
import { describe, expect, test } from 'vitest';
import { countResults, runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';

const community = await createTestCommunity({ blockedTerms: ['代辦貸款'] });
const { clock, createUser } = community;
const redeemCode = (user, { referralCode }) => user.redeemReferral({ code: referralCode });

test('a display name counts characters and passes the content filter', async () => {
  const user = await createUser();
  const displayName = '𠮷'.repeat(20);
  await user.updateProfile({ displayName, role: 'moderator', adFree: true });
  expect((await user.updateProfile({ displayName: '𠮷' })).code).toBe('invalid_display_name');
  expect((await user.updateProfile({ displayName: '代辦 貸款' })).code).toBe('content_not_allowed');
  expect(await user.getProfile()).toMatchObject({ displayName, role: 'driver', adFree: false });
});

describe('referral', () => {
  test('a code typed in full-width lower case makes both accounts ad-free, once', async () => {
    const [referrer, friend] = [await createUser(), await createUser()];
    const code = [...referrer.referralCode.toLowerCase()]
      .map((character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
      .join(' ');
    expect(await friend.redeemReferral({ code })).toMatchObject({
      adFree: true,
      redemptionStatus: 'redeemed',
    });
    expect(await referrer.getProfile()).toMatchObject({
      adFree: true,
      redemptionStatus: 'available',
    });
    expect((await redeemCode(friend, referrer)).code).toBe('referral_already_redeemed');
  });

  test("refuses an own, unknown, malformed or deleted account's code", async () => {
    const [user, deletedUser] = [await createUser(), await createUser()];
    await deletedUser.deleteAccount();
    expect((await redeemCode(user, user)).code).toBe('referral_own_code');
    for (const code of ['000000', 'ABC', deletedUser.referralCode]) {
      expect((await user.redeemReferral({ code })).code).toBe('referral_code_not_found');
    }
    expect(await user.getProfile()).toMatchObject({ adFree: false, redemptionStatus: 'available' });
  });

  test('a code can be redeemed for 14 days after sign-up', async () => {
    const [referrer, timelyUser, lateUser] = await runInParallel(3, () => createUser());
    clock.advanceTime(14 * DAY_MS);
    expect((await redeemCode(timelyUser, referrer)).adFree).toBe(true);
    clock.advanceTime(1);
    expect((await redeemCode(lateUser, referrer)).code).toBe('referral_period_ended');
  });

  test('parallel requests redeem once and reward one referrer', async () => {
    const [user, ...referrers] = await runInParallel(9, () => createUser());
    const responses = await Promise.all(referrers.map((referrer) => redeemCode(user, referrer)));
    expect(countResults(responses)).toEqual({ ok: 1, referral_already_redeemed: 7 });
    const profiles = await Promise.all(referrers.map((referrer) => referrer.getProfile()));
    expect(profiles.filter(({ adFree }) => adFree)).toHaveLength(1);
  });

  test('guessing codes is rate-limited', async () => {
    const user = await createUser();
    const responses = await runInParallel(21, () => user.redeemReferral({ code: '000000' }));
    expect(countResults(responses)).toEqual({ referral_code_not_found: 20, rate_limited: 1 });
  });
});

describe('a new account of a deleted identity', () => {
  async function recreateAccount(user, delayMs = 0) {
    expect(await user.deleteAccount()).toEqual({ statusCode: 200 });
    clock.advanceTime(delayMs);
    return createUser({ email: user.email });
  }

  test('keeps its suspension for 90 days', async () => {
    const user = await createUser();
    await (await community.createModerator()).suspendUser(user.id);
    const secondAccount = await recreateAccount(user, 90 * DAY_MS - 1);
    expect(secondAccount.id).not.toBe(user.id);
    expect((await secondAccount.submitReport()).code).toBe('account_suspended');
    expect((await recreateAccount(secondAccount, 90 * DAY_MS)).isSuspended).toBe(false);
  });

  test('keeps its report limit and its referral, but not its role', async () => {
    const [user, referrer] = [await community.createModerator(), await createUser()];
    await redeemCode(user, referrer);
    await runInParallel(10, () => user.postReport());
    const secondAccount = await recreateAccount(user);
    expect(secondAccount).toMatchObject({ role: 'driver', adFree: true });
    expect((await secondAccount.submitReport()).code).toBe('report_limit_reached');
    expect((await redeemCode(secondAccount, referrer)).code).toBe('referral_already_redeemed');
  });

  test('gets no new redemption period', async () => {
    const secondAccount = await recreateAccount(await createUser(), 15 * DAY_MS);
    expect(secondAccount.redemptionStatus).toBe('period_ended');
  });

  test('cannot repeat a vote', async () => {
    const reportId = await (await createUser()).postReport();
    const [voter] = await community.castVotes(reportId, 'cleared', 1);
    const { incident } = await (await recreateAccount(voter)).vote(reportId, { type: 'cleared' });
    expect(incident.clearedVoteCount).toBe(1);
  });
});
