import { once } from 'node:events';
import { DAY_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/auth/smtp-mailer.ts';
import { countResults, createApiClient, runInParallel } from '../community/api-client.ts';
import { dumpTables, findTablesContaining } from '../community/database-dump.ts';
import { createTestCommunity } from '../community/test-community.ts';

const messages = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, callback) =>
    callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.startsWith('refused') ? new Error(`No mailbox ${address}`) : null),
  onData: (stream, _session, callback) =>
    simpleParser(stream).then((message) => callback(void messages.push(message))),
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());
const mailer = createSmtpMailer({
  url: `smtp://sender:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
  from: '路況警示 <no-reply@example.com>',
});
const community = await createTestCommunity({ mailer });
const { signedOut, clock } = community;
const clients = [signedOut, (await community.createNode()).signedOut];

const sendCode = (email, client = signedOut) =>
  client.requestEmailCode({ email, language: 'zh-TW' });
const verifyCode = (email, code, client = signedOut) =>
  client.signInWithEmail({ email, code, language: 'zh-TW' });
const createClientAt = (address) => createApiClient(community.http, undefined, address);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

const getLongCode = () => messages.at(-1).text.match(/^\d{4}( \d{4}){3}$/m)[0];

async function receiveCode(email, client = signedOut) {
  expect(await sendCode(email, client)).toEqual({ statusCode: 200 });
  return messages.at(-1).text.match(/\d{6}/)[0];
}

test('signs in with an address and a code as people type them', async () => {
  const code = await receiveCode('　Ｍing.Wang ＠Example。COM ');
  expect(messages.at(-1)).toMatchObject({
    to: { text: 'ming.wang@example.com' },
    from: { value: [{ name: '路況警示', address: 'no-reply@example.com' }] },
    subject: `${code} 是你的「路況警示」登入驗證碼`,
  });
  const fullWidthCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  const { token, isNewUser } = await verifyCode('MING.WANG@example.com', fullWidthCode);
  expect(isNewUser).toBe(true);
  expect(await createApiClient(community.http, token).getProfile()).toMatchObject({
    email: 'ming.wang@example.com',
    displayName: expect.stringMatching(/^駕駛\d{4}$/),
    referralCode: expect.stringMatching(/^[A-Z0-9]{6}$/),
    role: 'driver',
    adFree: false,
  });
});

test('the response and the message are the same with and without an account', async () => {
  const user = await community.createUser();
  const results = [];
  for (const email of [user.email, 'no-account@example.com']) {
    const response = await signedOut.requestEmailCode({ email, language: 'en' });
    const [code, subject] = messages.at(-1).subject.split(/(?<=^\d{6})/);
    const text = messages.at(-1).text.replace(/\d/g, '0');
    results.push({ response, subject, text, refusal: await verifyCode(email, getWrongCode(code)) });
  }
  expect(results[0]).toEqual(results[1]);
  expect(results[0].subject).toBe(' is your Traffic Alert sign-in code');
  const signIn = await verifyCode(user.email, await receiveCode(user.email));
  expect(signIn).toMatchObject({ isNewUser: false, profile: { id: user.id } });
});

test('a code is stored hashed, and works for its own address for 10 minutes', async () => {
  const code = await receiveCode('first@example.com');
  const lateCode = await receiveCode('late@example.com');
  const tables = await dumpTables(community.pool);
  expect(tables.email_codes).not.toContain(code);
  expect(findTablesContaining(tables, 'first@example.com')).toEqual([]);
  expect(findTablesContaining(tables, '127.0.0.1')).toEqual([]);

  expect((await verifyCode('other@example.com', code)).code).toBe('invalid_email_code');
  clock.advanceTime(10 * MINUTE_MS - 1);
  expect((await verifyCode('first@example.com', code)).statusCode).toBe(200);
  clock.advanceTime(1);
  expect((await verifyCode('late@example.com', lateCode)).code).toBe('invalid_email_code');
});

test('one code verified in parallel on two nodes makes one authentication session', async () => {
  const email = 'parallel@example.com';
  const code = await receiveCode(email);
  const responses = await runInParallel(5, (index) => verifyCode(email, code, clients[index % 2]));
  expect(countResults(responses)).toEqual({ ok: 1, invalid_email_code: 4 });
  const sessions = 'authentication_sessions JOIN users ON users.id = user_id WHERE email = $1';
  expect(await community.countRows(sessions, email)).toBe(1);
});

test('parallel guesses share a short and a daily limit, which a new code does not reset', async () => {
  const email = 'guessed@example.com';
  for (const retryAfterMs of [15 * MINUTE_MS, DAY_MS - 15 * MINUTE_MS]) {
    const wrongCode = getWrongCode(await receiveCode(email));
    const guesses = await runInParallel(9, (index) =>
      verifyCode(email, wrongCode, clients[index % 2]),
    );
    expect(countResults(guesses)).toEqual({
      invalid_email_code: 5,
      email_attempt_limit_reached: 4,
    });
    expect(await verifyCode(email, await receiveCode(email))).toMatchObject({
      statusCode: 429,
      retryAfterS: retryAfterMs / 1000,
    });
    clock.advanceTime(retryAfterMs);
  }
  expect((await verifyCode(email, await receiveCode(email))).statusCode).toBe(200);
});

test('one IP address gets 5 codes an hour and 15 a day, and cannot lock the owner out', async () => {
  const [email, stranger] = ['owner@example.com', createClientAt('192.0.2.1')];
  const sentCounts = [];
  for (let hour = 0; hour < 4; hour++) {
    sentCounts.push(countResults(await runInParallel(6, () => sendCode(email, stranger))).ok ?? 0);
    clock.advanceTime(60 * MINUTE_MS);
    await runInParallel(5, () => verifyCode(email, '000000', stranger));
  }
  expect(sentCounts).toEqual([5, 5, 5, 0]);
  expect((await verifyCode(email, await receiveCode(email))).statusCode).toBe(200);
});

test('from any number of IP addresses, a mailbox gets 20 codes, one fallback code and 20 guesses', async () => {
  const strangers = Array.from({ length: 22 }, (_, index) => createClientAt(`192.0.2.${index}`));
  const responses = await Promise.all(
    strangers.flatMap((stranger, index) => [
      sendCode(`flood+${index}@example.com`, stranger),
      verifyCode('flood@example.com', '000000', stranger),
    ]),
  );
  expect(countResults(responses)).toEqual({
    ok: 21,
    email_send_limit_reached: 1,
    invalid_email_code: 20,
    email_attempt_limit_reached: 2,
  });
});

test('the long code starts with the code, and is used, replaced and expired with it', async () => {
  const email = 'long@example.com';
  const code = await receiveCode(email);
  const longCode = getLongCode().replaceAll(' ', '');
  expect(longCode.slice(0, 6)).toBe(code);
  const wrongLongCode = longCode.slice(0, 10) + getWrongCode(longCode.slice(10));
  expect((await verifyCode(email, wrongLongCode)).code).toBe('invalid_email_code');
  expect((await verifyCode(email, longCode)).statusCode).toBe(200);
  expect((await verifyCode(email, code)).code).toBe('invalid_email_code');

  for (const invalidateCode of [
    (nextCode) => verifyCode(email, nextCode),
    () => sendCode(email),
    () => clock.advanceTime(10 * MINUTE_MS),
  ]) {
    const [nextCode, nextLongCode] = [await receiveCode(email), getLongCode()];
    await invalidateCode(nextCode);
    expect((await verifyCode(email, nextLongCode)).code).toBe('invalid_email_code');
  }
});

describe('after strangers have exhausted the limits of an address', () => {
  let strangerCount = 0;
  const createStranger = () => createClientAt(`2001:db8:1:${strangerCount++}::1`);

  async function exhaustLimits(email, requestedEmail = email) {
    await runInParallel(20, () => sendCode(requestedEmail, createStranger()));
    const wrongCode = getWrongCode(await receiveCode(requestedEmail, createStranger()));
    await runInParallel(20, () => verifyCode(email, wrongCode, createStranger()));
  }

  test.each([
    ['plain@example.com', 'plain@example.com'],
    ['variant@example.com', 'variant+other@example.com'],
    ['tagged+own@example.com', 'tagged+own@example.com'],
  ])(
    '%s signs in at once with the long code, after requests for %s',
    async (email, requestedEmail) => {
      await exhaustLimits(email, requestedEmail);
      const code = await receiveCode(email);
      expect((await verifyCode(email, code)).code).toBe('email_attempt_limit_reached');
      expect(await verifyCode(email, getLongCode())).toMatchObject({ profile: { email } });
    },
  );

  test('a second device waits at most 10 minutes', async () => {
    const email = 'two-devices@example.com';
    await exhaustLimits(email);
    expect((await verifyCode(email, getLongCode())).statusCode).toBe(200);
    expect(await sendCode(email)).toMatchObject({ statusCode: 429, retryAfterS: 600 });
    clock.advanceTime(10 * MINUTE_MS);
    await sendCode(email, createStranger());
    await receiveCode(email);
    expect((await verifyCode(email, getLongCode())).statusCode).toBe(200);
  });

  test('it gets one message in 10 minutes, and so do its variants together', async () => {
    await exhaustLimits('volume@example.com');
    const previousMessageCount = messages.length;
    for (let elapsedMs = 0; elapsedMs < 30 * MINUTE_MS; elapsedMs += 5 * MINUTE_MS) {
      clock.advanceTime(5 * MINUTE_MS);
      await runInParallel(6, (index) =>
        sendCode(
          index % 2 ? `volume+${index}@example.com` : 'volume@example.com',
          createStranger(),
        ),
      );
    }
    const recipients = messages.slice(previousMessageCount).map(({ to }) => to.text);
    expect(recipients).toHaveLength(6);
    expect(recipients.filter((email) => email === 'volume@example.com')).toHaveLength(3);
  });
});

test.each([
  ['email_send_limit_reached', 200, sendCode],
  ['email_attempt_limit_reached', 400, (email, client) => verifyCode(email, '000000', client)],
])('an IPv6 /64 gets %s after 1000 requests', async (errorCode, statusWithinLimit, sendRequest) => {
  clock.advanceTime(DAY_MS);
  const sendFrom = (address, name) => sendRequest(`${name}@example.com`, createClientAt(address));
  await community.runJob('delete-expired-rows');
  await sendFrom('2001:db8::1', 'a');
  await community.pool.query(`
    INSERT INTO rate_limit_events (key_hash, expires_at)
    SELECT key_hash, expires_at FROM rate_limit_events, generate_series(1, 998)`);
  expect((await sendFrom('2001:db8::2', 'b')).statusCode).toBe(statusWithinLimit);
  expect((await sendFrom('2001:db8::3', 'c')).code).toBe(errorCode);
  expect((await sendFrom('2001:db8:0:1::1', 'd')).statusCode).toBe(statusWithinLimit);
});

test('an SMTP refusal uses none of the send limit, and is logged without the address', async () => {
  await runInParallel(5, () => sendCode('refused@example.com'));
  expect((await sendCode('refused@example.com')).code).toBe('email_delivery_failed');
  const logText = JSON.stringify(community.logEntries);
  expect(logText).toContain('SMTP RCPT TO failed with EENVELOPE, reply code 550');
  expect(logText).not.toContain('example.com');
});

test.each([
  'a@example.com\r\nBcc: b@example.com',
  'a@example.com,b@example.com',
  'a\0@example.com',
])('sends nothing to %j', async (email) => {
  const messageCount = messages.length;
  expect(await sendCode(email)).toMatchObject({ statusCode: 400, code: 'invalid_email' });
  expect(messages).toHaveLength(messageCount);
});
