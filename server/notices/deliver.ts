import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { canGoStale, isStillTrue } from '@gym-finder/core/rules/billing/staleNotices';
import { readBooks } from '../billing/engine/readBooks';
import { secondsFromNow } from '../db/databaseTime';
import { notices } from '../db/schema/notices';
import type { Services } from '../services';
import { MAIL_CONNECTIONS } from './limits';
import { PermanentFailure } from './permanentFailure';
import { claimNotices, firstFreeNotice, LEASE_SECONDS, type Notice, settleNotices } from './queue';
import { writeNotice } from './writeNotice';

const BATCH = 250;
/** This many failures in a row are taken for an outage, and the rest waits for the next run. */
const OUTAGE_AFTER = 5;
const MAX_WAIT_SECONDS = 60 * 60;

export interface Delivery {
  sent: number;
  failed: number;
}

async function putOff({ db, log }: Services, notice: Notice, error: unknown): Promise<void> {
  const { seq, failures, profileId } = notice;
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

  async function send(notice: Notice): Promise<'done' | 'putOff'> {
    const { recipient: to, profileId, facts, language } = notice;
    try {
      if (canGoStale(facts) && !isStillTrue(await readBooks(services, profileId), facts))
        return 'done';
      const message = { to, profileId, language, kind: facts.happening.kind };
      await messenger.send({ channel: 'email', ...message, ...writeNotice(facts, language) });
      failuresInARow = 0;
      delivery.sent++;
      return 'done';
    } catch (error) {
      delivery.failed++;
      if (error instanceof PermanentFailure) {
        services.log.error({ err: error, profileId }, 'an e-mail was given up');
        return 'done';
      }
      failuresInARow++;
      await putOff(services, notice, error);
      return 'putOff';
    }
  }

  /** Goes through the queue once. Returns whether that may have let members' later notices through. */
  async function sendOldest(): Promise<boolean> {
    let madeWay = false;
    let from = await firstFreeNotice(db, 0);
    while (from !== null && !mustStop()) {
      // Half of the lease is left for the sends that are under way.
      const lastStart = performance.now() + (LEASE_SECONDS / 2) * 1000;
      const claimed = await claimNotices(db, from, BATCH);
      const seqs = { done: [] as number[], putOff: [] as number[], untried: [] as number[] };
      const tryInTurn = (notice: Notice): Promise<void> =>
        inTurn(async () => {
          const outcome =
            mustStop() || performance.now() > lastStart ? 'untried' : await send(notice);
          seqs[outcome].push(notice.seq);
        });
      await Promise.all(claimed.map(tryInTurn));
      await settleNotices(db, seqs);
      madeWay ||= seqs.done.length > 0;
      const next: number = Math.min(from + BATCH, ...seqs.untried);
      from = claimed.length === BATCH ? next : await firstFreeNotice(db, next);
    }
    return madeWay;
  }

  while (await sendOldest());
  return delivery;
}
