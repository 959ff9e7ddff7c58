import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { secondsFromNow } from '../db/databaseTime';
import { notices } from '../db/schema/notices';
import type { Services } from '../services';
import { claimNotices, firstFreeNotice, LEASE_SECONDS, type Notice, settleNotices } from './queue';
import { PermanentFailure } from './permanentFailure';
import { MAIL_CONNECTIONS } from './limits';
import { writeNotice } from './writeNotice';

const BATCH = 250;
/** This many failures in a row are taken for an outage, and the rest waits for the next run. */
const OUTAGE_AFTER = 5;
const MAX_WAIT_SECONDS = 60 * 60;
/** About three days of tries, in case it was the mail server that was set up wrongly. */
const MAX_REJECTIONS = 78;

export interface Delivery {
  sent: number;
  failed: number;
}

async function putOff({ db, log }: Services, notice: Notice, error: unknown): Promise<void> {
  const { seq, failures, profileId } = notice;
  if (error instanceof PermanentFailure && failures >= MAX_REJECTIONS) {
    log.error({ err: error, profileId }, 'an e-mail was given up');
    await db.delete(notices).where(eq(notices.seq, seq));
    return;
  }
  log.warn({ err: error, profileId }, 'an e-mail was not sent and will be tried again');
  const notBefore = secondsFromNow(Math.min(30 * 2 ** failures, MAX_WAIT_SECONDS));
  await db
    .update(notices)
    .set({ failures: sql`${notices.failures} + 1`, notBefore })
    .where(eq(notices.seq, seq));
}

/**
 * Sends the queued e-mails. Any number of processes may do so at once. A crash between sending one
 * and recording that repeats it, which is better than losing it.
 */
export async function deliverNotices(services: Services, signal?: AbortSignal): Promise<Delivery> {
  const { db, messenger, sandbox } = services;
  // The sandbox's outbox writes all that it is handed together in one statement.
  const inTurn = pLimit(sandbox ? BATCH : MAIL_CONNECTIONS);
  const delivery = { sent: 0, failed: 0 };
  let failuresInARow = 0;
  const mustStop = (): boolean => failuresInARow >= OUTAGE_AFTER || signal?.aborted === true;

  async function send(notice: Notice): Promise<'sent' | 'failed'> {
    const { recipient: to, profileId, facts, language } = notice;
    try {
      const message = {
        to,
        profileId,
        language,
        kind: facts.happening.kind,
        ...writeNotice(facts, language),
      };
      await messenger.send({ channel: 'email', ...message });
      failuresInARow = 0;
      return 'sent';
    } catch (error) {
      if (!(error instanceof PermanentFailure)) failuresInARow++;
      await putOff(services, notice, error);
      return 'failed';
    }
  }

  let from = await firstFreeNotice(db, 0);
  while (from !== null && !mustStop()) {
    // Half of the lease is left for the sends that are under way.
    const lastStart = performance.now() + (LEASE_SECONDS / 2) * 1000;
    const claimed = await claimNotices(db, from, BATCH);
    const seqs = { sent: [] as number[], failed: [] as number[], untried: [] as number[] };
    const tryInTurn = (notice: Notice): Promise<void> =>
      inTurn(async () => {
        const outcome =
          mustStop() || performance.now() > lastStart ? 'untried' : await send(notice);
        seqs[outcome].push(notice.seq);
      });
    await Promise.all(claimed.map(tryInTurn));
    await settleNotices(db, seqs);
    delivery.sent += seqs.sent.length;
    delivery.failed += seqs.failed.length;
    const next: number = Math.min(from + BATCH, ...seqs.untried);
    from = claimed.length === BATCH ? next : await firstFreeNotice(db, next);
  }
  return delivery;
}
