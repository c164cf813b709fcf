import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createSmtpMail } from '@island-ride/server/adapters/smtpMail';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { outcome, worldForTest } from '../../support/test';

async function startSmtp(host, options) {
  const [logins, received] = [[], []];
  const smtp = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      logins.push(`${username}:${password}`);
      done(null, { user: username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate hangs up in mid-handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  const mail = createSmtpMail({
    smtpUrl: `smtp://rides:p%40ss@${host}:${smtp.server.address().port}`,
    mailFrom: 'Island Ride <rides@example.com>',
  });
  return { mail, logins, received };
}

test('a code arrives by real SMTP and signs in', async () => {
  const { mail, logins, received } = await startSmtp('127.0.0.1');
  const { accounts } = (await worldForTest({ ports: { mail } })).visitor;
  const email = "d.o'loughlin@example.com";
  await accounts.sendCode({ email });

  expect(logins).toEqual(['rides:p@ss']);
  expect(received).toEqual([
    { to: [email], raw: expect.stringContaining('From: Island Ride <rides@example.com>') },
  ]);
  const [, code] = /^Subject: (\d{6}) /m.exec(received[0].raw);
  expect(await outcome(accounts.verifyCode({ email, code }))).toBe('OK');
  expect(await outcome(accounts.sendCode({ email: 'nobody@example.com' }))).toBe('MAIL_NOT_SENT');
});

// 0.0.0.0 reaches the test's own server, yet the adapter does not count it as loopback.
test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['has an untrusted certificate', {}, /certificate/],
])('off loopback, a server that %s gets no password and no mail', async (_, options, cause) => {
  const { mail, logins, received } = await startSmtp('0.0.0.0', options);
  const sending = mail.send({ to: 'ann@example.com', subject: 'Code', text: '004217' });
  await expect(sending).rejects.toThrow(cause);
  expect([logins, received]).toEqual([[], []]);
});
