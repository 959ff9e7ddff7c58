import { createTransport } from 'nodemailer';
import type { Messenger } from '../ports';
import { PermanentFailure } from './permanentFailure';
import { MAIL_CONNECTIONS } from './limits';

const TIMEOUT_MS = 10_000;

/**
 * Mail servers report a wrong login, sender or relay rule as late as the recipient or the message.
 * The operator can mend those, so no e-mail is given up for them.
 */
const SET_UP_FAULT =
  /^53\d|\b5\.1\.[78]\b|authenticat|sender|from address|not verified|relay(?! recipient)|access denied/i;

interface SmtpError {
  command?: string;
  response?: string;
}

function isPermanent({ command, response = '' }: SmtpError): boolean {
  const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
  return isAboutThisMail && response.startsWith('5') && !SET_UP_FAULT.test(response);
}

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
    async send({ to, replyTo, subject, text }) {
      try {
        // As an object, the address is never parsed as a list.
        await transport.sendMail({ from, to: { name: '', address: to }, replyTo, subject, text });
      } catch (error) {
        if (!isPermanent(error as SmtpError)) throw error;
        throw new PermanentFailure('The mail server refused the e-mail for good', { cause: error });
      }
    },
    close: () => transport.close(),
  };
}
