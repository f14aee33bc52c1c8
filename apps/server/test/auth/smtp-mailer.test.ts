import { once } from 'node:events';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer, getTransportOptions } from '../../src/auth/smtp-mailer.ts';
import { createLoopbackCertificate } from '../community/loopback-server.ts';

const certificate = await createLoopbackCertificate();
const [SENDER, RECIPIENT] = ['no-reply@example.com', 'driver@example.com'];

/** `events` has each password and message that arrived, with whether TLS protected it. */
async function startSmtpServer(options = {}) {
  const events = [];
  const server = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username }, { secure }, callback) {
      events.push({ command: 'AUTH', secure });
      callback(null, { user: username });
    },
    onData(stream, { secure }, callback) {
      events.push({ command: 'DATA', secure });
      stream.on('end', callback).resume();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A client that refuses the certificate resets the connection.
  server.on('error', () => {});
  onTestFinished(() => void server.close());
  const protocol = options.secure ? 'smtps' : 'smtp';
  return { events, url: `${protocol}://user:password@127.0.0.1:${server.server.address().port}` };
}

describe('the transport options of a remote host', () => {
  /** Replaces the URL, so that the connection goes to the loopback server. */
  const sendMessage = (url, tls = {}) =>
    createTransport({ ...getTransportOptions('smtp://mail.invalid:587'), url, tls }).sendMail({
      from: SENDER,
      to: RECIPIENT,
    });

  test.each([false, true])('encrypt the password and the message (smtps: %s)', async (secure) => {
    const { url, events } = await startSmtpServer({ secure });
    await sendMessage(url, { ca: certificate.cert });
    expect(events).toEqual([
      { command: 'AUTH', secure: true },
      { command: 'DATA', secure: true },
    ]);
  });

  test.each(['', '?requireTLS=false&ignoreTLS=true'])(
    'send nothing to a server without STARTTLS (query: "%s")',
    async (query) => {
      const { url, events } = await startSmtpServer({ disabledCommands: ['STARTTLS'] });
      await expect(sendMessage(url + query)).rejects.toMatchObject({ code: 'ETLS' });
      expect(events).toEqual([]);
    },
  );

  test('send nothing to a server with an untrusted certificate', async () => {
    const { url, events } = await startSmtpServer();
    await expect(sendMessage(url)).rejects.toThrow('self-signed certificate');
    expect(events).toEqual([]);
  });
});

test('a relay on loopback needs no trusted certificate', async () => {
  const { url, events } = await startSmtpServer();
  const mailer = createSmtpMailer({ url, from: SENDER });
  await mailer.sendSignInCode({
    email: RECIPIENT,
    code: '123456',
    longCode: '1234567890123456',
    language: 'en',
  });
  expect(events).toMatchObject([{ command: 'AUTH' }, { command: 'DATA' }]);
});
