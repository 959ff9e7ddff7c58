/** A member's confirmations: each takes a quote, and is later held to what that quote said. */
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import type {
  CancelQuote,
  ChangeQuote,
  CycleQuote,
  DeletionQuote,
  Offer,
  Quote,
} from '@gym-finder/core/contract/quotes';
import { chargeOf, openChargeFor } from '@gym-finder/core/rules/billing/books';
import { membershipView } from '@gym-finder/core/rules/billing/views';
import { readBooks } from '../billing/engine/readBooks';
import type { Answer } from './client';
import type { Member } from './sandbox';
import type { Consent } from './simulationModel';
import type { World } from './simulationWorld';

/** Confirms, with the fingerprint of the quote that was taken on opening. */
export type Dialog = () => Promise<void>;

const AS_QUOTED = 'a request with a fingerprint does what its quote said';
/** These come after an attempt to pay, during which other open orders may have been settled. */
const TRIED_TO_PAY = ['card_declined', 'gateway_unavailable', 'payment_lapsed', 'membership_ended'];

export function dialogsOf({ sandbox, met }: World, member: Member, consent: Consent) {
  /** Requests that were answered "processing". */
  const repeats: (() => Promise<void>)[] = [];
  let isDeleted = false;

  /** The live memberships, and those named. `refundedKrw` is paid or owed on the latest charge. */
  async function standings(ids: string[] = []) {
    const books = await readBooks(sandbox.services, member.profileId, ids);
    return Object.fromEntries(
      books.memberships.map((held) => {
        const { amountKrw: paidKrw, refundedKrw } = chargeOf(books, held);
        const hasOpenCharge = openChargeFor(books, held.id) !== undefined;
        return [
          held.id,
          { ...membershipView(books, held.id), paidKrw, refundedKrw, hasOpenCharge },
        ];
      }),
    );
  }
  type Standings = Awaited<ReturnType<typeof standings>>;
  type Outcome = { before: Standings; after: Standings; body: any };

  /** Sends a confirmation. A refusal must have done nothing, and a success goes to `check`. */
  async function confirm(
    name: string,
    ids: string[],
    send: () => Promise<Answer>,
    check: (outcome: Outcome) => void,
  ) {
    const before = await standings(ids);
    const { status, body } = await send();
    expect(status, JSON.stringify(body)).not.toBe(500);
    if (status === 202 || TRIED_TO_PAY.includes(body?.code)) return { status, body };
    const after = await standings(Object.keys(before));
    if (status >= 400) {
      expect(after, `a refused ${name} does nothing`).toEqual(before);
      if (body.code.endsWith('_changed')) met.add(`${name} refused as stale`);
    } else {
      check({ before, after, body });
      met.add(`${name} as quoted`);
    }
    return { status, body };
  }

  /** As the app does, keeps the key until the outcome is known. Later answers vouch for the price. */
  async function pay(
    name: string,
    ids: string[],
    request: { url: string; body: object; quote: Pick<Offer, 'totalKrw' | 'items'> },
    check: (outcome: Outcome) => void,
  ) {
    const { totalKrw: amountKrw, items } = request.quote;
    const key = randomUUID();
    const send = () => member.pay(request.url, request.body, key);
    async function awaitOutcome({ status, body }: Pick<Answer, 'status' | 'body'>) {
      expect(status, JSON.stringify(body)).not.toBe(500);
      if (status === 202) return void repeats.push(async () => awaitOutcome(await send()));
      if (status < 400) expect(body.payment, AS_QUOTED).toMatchObject({ amountKrw, items });
      consent.confirming.splice(consent.confirming.indexOf(amountKrw), 1);
    }
    consent.confirming.push(amountKrw);
    await awaitOutcome(await confirm(name, ids, send, check));
  }

  function checkBought(quote: Offer, { body }: Outcome) {
    const { plan, homeCenterName, startDate, endDate, startsLater, billingDates } = quote;
    const status = startsLater ? 'scheduled' : 'active';
    const promised = { plan, homeCenterName, startDate, endDate, status, billingDates };
    expect(body.membership, AS_QUOTED).toMatchObject(promised);
  }

  function checkRefund(id: string, refundKrw: number, { before, after }: Outcome) {
    expect(after[id]!.refundedKrw - before[id]!.refundedKrw, AS_QUOTED).toBe(refundKrw);
  }

  function checkLeft(id: string, quote: Omit<CancelQuote, 'fingerprint'>, outcome: Outcome) {
    const { endsNow, lastDay: endDate, paidKrw, paidPeriod: period, refundKrw } = quote;
    const status = endsNow ? 'canceled' : 'cancel_pending';
    expect(outcome.after[id], AS_QUOTED).toMatchObject({ status, endDate, paidKrw, period });
    checkRefund(id, refundKrw, outcome);
  }

  function checkNextCharge(id: string, quote: Offer | CycleQuote, { after }: Outcome) {
    const date = 'date' in quote ? quote.date : quote.startDate;
    const promised = { date, amountKrw: quote.totalKrw, items: quote.items };
    expect(after[id]!.nextCharge, AS_QUOTED).toMatchObject(promised);
  }

  /** A repeat changes nothing, and a charge that it happens to settle is not its doing. */
  const didNothing = (id: string, { before, after }: Outcome) =>
    before[id]!.hasOpenCharge || isDeepStrictEqual(before[id], after[id]);

  /** No dialog opens where the quote is refused. */
  async function open<Quoted extends { fingerprint: string }>(
    asked: Promise<Answer>,
    confirmWith: (quote: Quoted, seen: { fingerprint: string }) => Promise<unknown>,
  ): Promise<Dialog | undefined> {
    const { status, body } = await asked;
    expect(status, JSON.stringify(body)).not.toBe(500);
    if (status !== 200) return undefined;
    return async () => void (await confirmWith(body, { fingerprint: body.fingerprint }));
  }

  return {
    repeats,
    standings,
    isDeleted: () => isDeleted,

    purchase: (choice: { stopsRenewalOf?: string }, cardId: string) =>
      open<Quote>(member.post('/quotes', choice), (quote, seen) => {
        const { stops, totalKrw } = quote;
        const body = { ...choice, ...seen, cardId, expectedTotalKrw: totalKrw };
        const ids = stops ? [stops.membershipId] : [];
        return pay('purchase', ids, { url: '/memberships', body, quote }, (outcome) => {
          checkBought(quote, outcome);
          if (!stops) return;
          checkLeft(stops.membershipId, stops, outcome);
          consent.cancel(stops.membershipId);
          met.add('a purchase stopped a renewal');
        });
      }),

    payNow: (id: string, cardId?: string) =>
      open<CycleQuote>(
        member.get(`/memberships/${id}/pay-quote${cardId ? `?cardId=${cardId}` : ''}`),
        (quote, seen) => {
          const request = { url: `/memberships/${id}/pay`, body: { ...seen, cardId }, quote };
          return pay('pay now', [id], request, ({ body }) => {
            const { plan, period, nextBillingDate, card } = quote;
            const promised = { plan, period, nextBillingDate, cardId: card?.id };
            expect(body.membership, AS_QUOTED).toMatchObject(promised);
          });
        },
      ),

    change: (id: string, choice: object) =>
      open<ChangeQuote>(member.post(`/memberships/${id}/change-quote`, choice), (quote, seen) => {
        const { applies, totalKrw, refundKrw, homeCenterName, needsResume } = quote;
        const url = `/memberships/${id}/change`;
        const body = { ...choice, ...seen, expectedTotalKrw: totalKrw, resume: needsResume };
        if (applies === 'new_purchase') {
          return pay('change', [id], { url, body, quote }, (outcome) => {
            checkBought(quote, outcome);
            checkRefund(id, refundKrw, outcome);
            expect(outcome.after[id]!.status, AS_QUOTED).toBe('canceled');
          });
        }
        const send = () => member.pay(url, body);
        return confirm('change', [id], send, (outcome) => {
          expect(outcome.body.payment, AS_QUOTED).toBeNull();
          if (totalKrw > 0) checkNextCharge(id, quote, outcome);
          if (applies === 'move') {
            expect(outcome.after[id], AS_QUOTED).toMatchObject({ homeCenterName });
            met.add('a home center was moved');
            return consent.moved(id);
          }
          consent.resume(id);
          consent.changed(id, totalKrw);
        });
      }),

    withdrawal: (id: string) =>
      open<CycleQuote>(member.get(`/memberships/${id}/withdraw-quote`), (quote, seen) => {
        const send = () => member.send('DELETE', `/memberships/${id}/change`, seen);
        return confirm('withdrawal', [id], send, (outcome) => {
          if (!didNothing(id, outcome)) checkNextCharge(id, quote, outcome);
          consent.changed(id, undefined);
        });
      }),

    cancel: (id: string) =>
      open<CancelQuote>(member.get(`/memberships/${id}/cancel-quote`), (quote, seen) => {
        const send = () => member.post(`/memberships/${id}/cancel`, seen);
        return confirm('cancel', [id], send, (outcome) => {
          const wasCanceled = outcome.before[id]!.endedBy !== null;
          if (!wasCanceled || !didNothing(id, outcome)) checkLeft(id, quote, outcome);
          consent.cancel(id);
        });
      }),

    resume: (id: string) =>
      open<CycleQuote>(member.get(`/memberships/${id}/resume-quote`), (quote, seen) => {
        const send = () => member.post(`/memberships/${id}/resume`, seen);
        return confirm('resume', [id], send, (outcome) => {
          consent.resume(id);
          if (didNothing(id, outcome)) return;
          checkNextCharge(id, quote, outcome);
          expect(outcome.after[id]!.cardId, AS_QUOTED).toBe(quote.card?.id);
        });
      }),

    deletion: () =>
      open<DeletionQuote>(member.get('/account/delete-quote'), (quote, seen) => {
        const send = () => member.post('/account/delete', seen);
        return confirm('deletion', [], send, (outcome) => {
          isDeleted = true;
          const ended = Object.keys(outcome.before).filter(
            (id) => outcome.before[id]!.status !== outcome.after[id]!.status,
          );
          const listed = quote.memberships.map(({ membershipId }) => membershipId);
          expect(ended.sort(), AS_QUOTED).toEqual(listed.sort());
          for (const {
            membershipId,
            refundKrw,
            paidKrw,
            paidPeriod: period,
          } of quote.memberships) {
            expect(outcome.after[membershipId], AS_QUOTED).toMatchObject({ paidKrw, period });
            checkRefund(membershipId, refundKrw, outcome);
            consent.cancel(membershipId);
          }
        });
      }),
  };
}
