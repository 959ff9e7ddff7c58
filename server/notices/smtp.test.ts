import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { notices } from '../db/schema/notices';
import { signedMessenger } from '../service/signedMessenger';
import { addresses, queueNotices } from '../testing/notices';
import { useSandbox } from '../testing/useSandbox';
import { deliverNotices } from './deliver';
import { PermanentFailure } from './permanentFailure';
import { smtpMessenger } from './smtp';

const box = useSandbox();

const fromQuoted = (body: string) =>
  decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

type Stage = 'MAIL' | 'RCPT' | 'DATA';

async function mailServer(password = 'secret', fault?: { stage: Stage; answer: string }) {
  const faultAt = (stage: Stage) =>
    fault?.stage === stage
      ? Object.assign(new Error(fault.answer.slice(4)), { responseCode: parseInt(fault.answer) })
      : null;
  const received: { to: string[]; head: string; body: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: (auth, _session, done) =>
      auth.password === 'secret' ? done(null, { user: auth.username }) : done(new Error('Wrong')),
    onMailFrom: (_address, _session, done) => done(faultAt('MAIL')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bad') ? new Error(`<${address}>: no such user`) : faultAt('RCPT')),
    async onData(stream, { envelope }, done) {
      const [head = '', body = ''] = (await text(stream)).split('\r\n\r\n');
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({
        to,
        head,
        body: head.includes('base64') ? Buffer.from(body, 'base64').toString() : fromQuoted(body),
      });
      done(faultAt('DATA'));
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  const url = `smtp://gym:${password}@127.0.0.1:${port}`;
  const smtp = smtpMessenger(url, 'Gym Finder <billing@example.com>');
  const messenger = signedMessenger(smtp, box.services.business);
  const stop = () => new Promise<void>((resolve) => server.close(resolve));
  onTestFinished(() => (smtp.close(), stop()));
  const deliver = () => deliverNotices({ ...box.services, sandbox: false, messenger });
  return { received, stop, deliver, smtp };
}

test('a Korean e-mail arrives whole, as plain text, for its one recipient', async () => {
  const { received, deliver } = await mailServer();
  await queueNotices(box.db, ["o'neil+gym@example.com"]);
  expect(await deliver()).toEqual({ sent: 1, failed: 0 });
  const { to, head, body } = received[0]!;
  expect(to).toEqual(["o'neil+gym@example.com"]);
  expect(head).toContain('From: Gym Finder <billing@example.com>');
  expect(head).toContain('Content-Type: text/plain; charset=utf-8');
  expect(head).toContain('Reply-To: sample-support@example.com');
  expect(head).not.toContain('Bcc');
  expect(body).toContain('59,000원을 Visa(끝자리 4242) 카드로 환불했습니다');
});

test('rejected addresses hold up nobody, and stay out of the log', async () => {
  const { received, deliver } = await mailServer();
  await queueNotices(box.db, [...addresses('bad', 12), ...addresses('good', 8)]);
  expect(await deliver()).toEqual({ sent: 8, failed: 12 });
  expect(received).toHaveLength(8);
  expect(box.logLines.join()).toContain('no such user');
  expect(box.logLines.join()).not.toContain('@example.com');
});

test.each<[Stage, string, boolean]>([
  ['RCPT', '550 5.1.1 User unknown in relay recipient table', true],
  ['DATA', '552 5.3.4 Message too big', true],
  ['DATA', '554 5.7.1 Message looks like spam', true],
  ['RCPT', '450 4.2.0 Greylisted', false],
  ['DATA', '451 4.3.0 Try again later', false],
  ['MAIL', '550 No', false],
  ['RCPT', '530 5.7.0 Must issue a STARTTLS command first', false],
  ['RCPT', '554 5.7.1 Relay access denied', false],
  ['RCPT', '553 5.7.1 Sender address rejected', false],
  ['DATA', '554 Message rejected: Email address is not verified', false],
])('at %s, "%s" is a permanent failure: %s', async (stage, answer, isPermanent) => {
  const { smtp } = await mailServer('secret', { stage, answer });
  const error = await smtp
    .send({ channel: 'email', to: 'one@example.com', profileId: '', kind: '', text: 'Hello' })
    .catch((thrown: Error) => thrown);
  expect(error).toBeInstanceOf(Error);
  expect(error instanceof PermanentFailure).toBe(isPermanent);
});

test.each(['is down', 'refuses our password'])(
  'a mail server that %s is an outage',
  async (fault) => {
    const { stop, deliver } = await mailServer('not-the-secret');
    if (fault === 'is down') await stop();
    await queueNotices(box.db, addresses('member', 100));
    const { sent, failed } = await deliver();
    expect(sent).toBe(0);
    expect(failed).toBeLessThan(10);
    expect(await box.db.$count(notices)).toBe(100);
  },
);
