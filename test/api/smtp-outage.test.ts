import { once } from 'node:events';
import { RATE_LIMITS } from '@anouta/server/http/rate-limiter';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtpInbox } from '../../dev/server/smtp-inbox';
import { startSuiteServer } from '../support/suite-server';

const mails = [];
const startInbox = (port) => startSmtpInbox((mail) => mails.push(mail), port);

// Each test begins with nothing listening on the SMTP port.
const { url, port, stop } = await startInbox();
const server = await startSuiteServer({ environment: { SMTP_URL: url, LOG_LEVEL: 'silent' } });
await stop();

const postSignIn = (body) => server.anonymous.post('/auth/email', body);

test('while SMTP is down, a code request gets mail_unavailable with Retry-After', async () => {
  const { body, headers } = await postSignIn({ email: 'down@example.com' });
  expect([body.code, headers.get('retry-after')]).toEqual(['mail_unavailable', '30']);
});

test('once SMTP is back, a user who kept retrying gets a code', async () => {
  const email = 'retrying@example.com';
  for (let index = 0; index < RATE_LIMITS.codesPerEmail.points; index++)
    await postSignIn({ email });
  onTestFinished((await startInbox(port)).stop);
  await postSignIn({ email });
  expect(mails.at(-1).to).toBe(email);
});

test('a failed resend leaves the earlier code valid', async () => {
  const email = 'resend@example.com';
  const inbox = await startInbox(port);
  await postSignIn({ email });
  await inbox.stop();
  await postSignIn({ email });
  expect((await postSignIn({ email, code: mails.at(-1).signInCode })).status).toBe(200);
});

test.each([
  ['5.1.1 User unknown', 'invalid_request'],
  ['5.7.1 Relay access denied', 'mail_unavailable'],
])('the SMTP refusal "%s" is reported as %s', async (response, expectedCode) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(new Error(response)),
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  expect((await postSignIn({ email: 'typo@example.com' })).body.code).toBe(expectedCode);
});
