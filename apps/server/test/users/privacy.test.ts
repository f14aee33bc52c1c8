import { expect, test, vi } from 'vitest';
import { getDemoPose } from '../../dev/demo/demo-routes.ts';
import { startFakeAppleServer } from '../auth/fake-apple-server.ts';
import { runInParallel } from '../community/api-client.ts';
import { dumpTables, findTablesContaining } from '../community/database-dump.ts';
import { startWholeServer, TAIWAN_INCIDENTS_URL } from '../community/whole-server.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { waitUntil } from '../realtime/realtime-node.ts';

const apple = await startFakeAppleServer();
const server = await startWholeServer({ appleClient: apple.createClient() });
const { createUser, signedOut, openSubscription } = server;

const waitForNotes = (subscription, expectedNotes) =>
  vi.waitFor(() => {
    const notes = subscription.listIncidents().map(({ text }) => text);
    expect(notes.filter(Boolean).sort()).toEqual(expectedNotes);
  }, 30_000);

test('after deletion, no table, file or log entry has personal data of the user', async () => {
  const [email, displayName, note] = ['erased@example.com', '要刪除的名字', '要刪除的備註'];
  const [appleSubject, deviceToken] = ['erased-apple-subject', 'erased-device-token'];
  const claims = { sub: appleSubject, email, email_verified: true };
  await signedOut.signInWithApple(await apple.createSignInRequest(signedOut, claims));
  await signedOut.requestEmailCode({ email, language: 'en' });
  const [user, friend] = [await createUser({ email }), await createUser()];
  await user.updateProfile({ displayName });
  await user.registerPushDevice({ platform: 'ios', token: deviceToken, language: 'en' });
  await friend.redeemReferral({ code: user.referralCode });

  const content = { note, photoBase64: await createPhotoBase64() };
  const [activeId, hiddenId, removedId] = await runInParallel(3, () => user.postReport(content));
  await server.castVotes(hiddenId, 'flag', 5);
  await (await server.createModerator()).removeIncident(removedId);
  const friendReportId = await friend.postReport(getDemoPose('國道1號', 'south', 50));
  const merged = await user.submitReport({ ...getDemoPose('國道1號', 'south', 50.1), ...content });
  expect(merged.outcome).toBe('merged');
  await Promise.all([user.block(friendReportId), friend.block(activeId)]);
  const [ownSubscription, otherSubscription] = await Promise.all([
    openSubscription(user.token),
    openSubscription(),
  ]);

  const { rows } = await server.pool.query('SELECT * FROM users WHERE id = $1', [user.id]);
  const personalValues = [
    email,
    displayName,
    note,
    appleSubject,
    deviceToken,
    rows[0].encrypted_apple_token,
  ];
  const tablesBefore = await dumpTables(server.pool);
  for (const value of personalValues)
    expect(findTablesContaining(tablesBefore, value)).toHaveLength(1);
  expect(await server.listPhotoFiles()).toHaveLength(4);
  await waitForNotes(otherSubscription, [note]);

  expect(await user.deleteAccount()).toEqual({ statusCode: 200 });

  const tables = await dumpTables(server.pool);
  for (const value of [...personalValues, user.token]) {
    expect(findTablesContaining(tables, value)).toEqual([]);
    expect(JSON.stringify(server.logEntries)).not.toContain(value);
  }
  expect(findTablesContaining(tables, user.id)).toEqual(['blocks', 'deleted_identities', 'users']);
  expect(await server.countRows('blocks WHERE blocker_id = $1', user.id)).toBe(0);
  expect([tables.photos, await server.listPhotoFiles()]).toEqual(['', []]);
  expect(apple.state.revokedTokens).toEqual([`refresh-${appleSubject}`]);
  await waitUntil(() => ownSubscription.socket.readyState === WebSocket.CLOSED);
  await waitForNotes(otherSubscription, []);
  expect(await signedOut.getIncident(activeId)).toMatchObject({
    incident: { status: 'active' },
    hasPoster: false,
  });
  expect((await signedOut.getIncident(friendReportId)).incident.thankCount).toBe(1);
});

test('a block filters a live subscription, and no message or response names the poster', async () => {
  const [poster, blocker] = [await createUser({ displayName: '不公開的名字' }), await createUser()];
  const reportId = await poster.postReport({ note: 'first' });
  const subscription = await openSubscription(blocker.token);
  await poster.postReport({ note: 'second' });
  await waitForNotes(subscription, ['first', 'second']);

  const block = await blocker.block(reportId);
  await waitForNotes(subscription, []);
  const blockList = await blocker.listBlocks();
  await blocker.unblock(block.id);
  await waitForNotes(subscription, ['first', 'second']);

  const { body } = await server.http.inject(TAIWAN_INCIDENTS_URL);
  expect(body).toContain(reportId);
  const publicText = JSON.stringify([subscription.messages, block, blockList, body]);
  for (const value of [poster.id, poster.displayName, poster.email]) {
    expect(publicText).not.toContain(value);
  }
});

test("a live subscription omits the reports of a blocked poster's new account", async () => {
  const [poster, blocker, otherPoster] = await runInParallel(3, () => createUser());
  await blocker.block(await poster.postReport());
  const subscription = await openSubscription(blocker.token);
  await poster.deleteAccount();
  const blockedId = await (await createUser({ email: poster.email })).postReport();
  const visibleId = await otherPoster.postReport();
  await vi.waitFor(() => {
    const incidentIds = subscription.listIncidents().map(({ id }) => id);
    expect(incidentIds).toContain(visibleId);
    expect(incidentIds).not.toContain(blockedId);
  }, 30_000);
});

test("a redemption reaches the referrer's subscription, and sign-out closes it", async () => {
  const referrer = await createUser();
  const { socket, messages } = await openSubscription(referrer.token);
  await (await createUser()).redeemReferral({ code: referrer.referralCode });
  await waitUntil(() => messages.some(({ type }) => type === 'account_changed'));
  await referrer.signOut();
  await waitUntil(() => socket.readyState === WebSocket.CLOSED);
  expect(messages.at(-1)).toMatchObject({ type: 'error', code: 'unauthenticated' });
});
