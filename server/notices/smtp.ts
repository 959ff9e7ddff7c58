import { createTransport } from 'nodemailer';
import type { Messenger } from '../ports';
import { AddressRejected } from './addressRejected';
import { MAIL_CONNECTIONS } from './limits';

const TIMEOUT_MS = 10_000;

/** Sends e-mail. `url` is `smtp://` or `smtps://`, with any user and password in it. */
export function smtpMessenger(url: string, from: string): Messenger & { close(): void } {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    // The queue of notices does the retrying.
    maxRequeues: 0,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        // As an object, the address is never parsed as a list.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        const { command } = error as { command?: string };
        if (command !== 'RCPT TO') throw error;
        throw new AddressRejected('The mail server rejected the recipient', { cause: error });
      }
    },
    close: () => transport.close(),
  };
}
