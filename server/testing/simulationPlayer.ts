import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { isLive } from '@gym-finder/core/rules/billing/statuses';
import { paymentView } from '@gym-finder/core/rules/billing/views';
import { MINUTE_MS, plusDays } from '@gym-finder/core/rules/calendar';
import * as tables from '../db/schema/billing';
import { auditFindings, DECLINING_CARD, OTHER_CARD } from './scenario';
import { type Dialog, dialogsOf } from './simulationDialogs';
import { checkAgainstLedger, checkCyclesAndRefunds, Consent } from './simulationModel';
import { EVERY_CENTER, operatorOf } from './simulationOperator';
import { type Mood, MOODS, pick, type World } from './simulationWorld';

const TIMES = ['00:10', '06:00', '09:55', '10:00', '12:30', '15:00', '21:55', '22:00', '23:55'];
const BILLING_TIMES = ['10:00', '13:00', '21:55'];
/** A number for which a dialog is confirmed with nothing in between. */
const AT_ONCE = 1;
const ANY_MOOD = [...Array<Mood>(6).fill('well'), ...(Object.keys(MOODS) as Mood[])];

/** Plays moves for one new member through the HTTP routes. Each move takes two random numbers. */
export async function startPlayer(world: World) {
  const { sandbox, service, gym, met } = world;
  const member = await sandbox.newMember();
  const { profileId } = member;
  const expiring = { expMonth: 6, expYear: Number(world.today().slice(0, 4)) + 1 };
  const cards = [
    member.cardId,
    (await member.addCard(DECLINING_CARD)).id,
    (await member.addCard(OTHER_CARD, expiring)).id,
  ];
  const consent = new Consent();
  world.onCharge = (orderId) => consent.sending(orderId);

  async function payments() {
    const { payments: table } = tables;
    const own = sandbox.db.select().from(table).where(eq(table.profileId, profileId));
    return (await own.orderBy(table.seq)).map((row) => paymentView(profileId, row));
  }
  const ledger = () => service.ledger.filter((entry) => entry.profileId === profileId);
  const dialogs = dialogsOf(world, member, consent);
  const operator = operatorOf(world, profileId, payments);
  const live = async () => Object.values(await dialogs.standings()).filter(isLive);
  type Held = Awaited<ReturnType<typeof live>>[number];

  async function check() {
    world.checkCharges();
    const paid = await payments();
    checkAgainstLedger(
      paid,
      ledger(),
      ({ orderId }) => world.unanswered.has(orderId) || operator.isUnrecorded(orderId),
    );
    checkCyclesAndRefunds(paid);
    consent.observe(paid);
    return paid;
  }

  const choice = (n: number) => ({
    planId: pick([gym.monthly, gym.premium, gym.monthly, gym.pass], n).id,
    homeCenterId: world.centers[n % 7]?.id ?? gym.center.id,
    addOnIds: n % 3 ? [] : [gym.towel.id],
    startDate: plusDays(world.today(), n % 5 ? 0 : n % 31),
  });

  async function goTo(day: string, time: string, billing = true) {
    await world.goTo(new Date(`${day}T${time}:00+09:00`));
    if (billing) await world.bill();
  }

  async function nextCharge(n: number) {
    const dates = (await live()).flatMap(
      (held) => held.nextCharge?.date ?? held.closure?.endsOn ?? [],
    );
    await goTo(dates.sort()[0] ?? plusDays(world.today(), n % 20), pick(BILLING_TIMES, n));
  }

  async function minutesPass(minutes: number) {
    await world.goTo(new Date(+world.now() + minutes * MINUTE_MS));
    await world.bill();
  }

  /** Dialogs that are left open while other moves are made. */
  const leftOpen: Dialog[] = [];

  async function swapCard(id: string, n: number) {
    const { status } = await member.post(`/memberships/${id}/card`, { cardId: pick(cards, n) });
    expect(status).not.toBe(500);
  }

  /** Confirms at once, or some moves later, or after `upset`, which should make the quote untrue. */
  async function decide(
    opened: Promise<Dialog | undefined>,
    when: number,
    upset: () => Promise<void>,
  ) {
    const dialog = await opened;
    if (!dialog) return;
    if (when % 7 === 0) return void leftOpen.push(dialog);
    if (when % 7 > 4) await upset().then(check);
    await dialog();
  }

  const repriceAll = (n: number) => async () => {
    for (const plan of [0, 1, 2]) await operator.moves.reprice(plan, n);
  };
  const nextDay = (n: number) => () => goTo(plusDays(world.today(), 1), pick(TIMES, n));

  const steps = {
    buy: (bought: object, cardId: string, when: number) =>
      decide(dialogs.purchase(bought, cardId), when, repriceAll(when)),
    change: (id: string, to: object, when: number) =>
      decide(dialogs.change(id, to), when, repriceAll(when)),
    withdraw: (id: string, when: number) =>
      decide(dialogs.withdrawal(id), when, () => swapCard(id, 1)),
    resume: (id: string, when: number) => decide(dialogs.resume(id), when, () => swapCard(id, 1)),
    cancel: (id: string, when: number) => decide(dialogs.cancel(id), when, nextDay(when)),
    payNow: (id: string, when: number, n: number) =>
      decide(dialogs.payNow(id, cards[n % 4]), when, nextDay(n)),
  };

  const onMembership =
    (
      move: (held: Held, when: number, n: number) => Promise<unknown>,
      suits: (held: Held) => boolean = () => true,
    ) =>
    async (which: number, n: number) => {
      const held = pick((await live()).filter(suits), which);
      if (held) await move(held, which, n);
    };

  /** With nothing to refund, so that it does not wait for a call that is under way. */
  async function cancelWhatIsBeingCharged() {
    const held = (await live()).find(
      ({ paymentInProgress, nextCharge }) =>
        paymentInProgress && nextCharge?.date === world.today(),
    );
    if (held) await steps.cancel(held.id, AT_ONCE);
  }

  /** Saving a card again gives it a new billing key. */
  async function saveCardAgain() {
    const card = { number: '4242424242424242', expMonth: 12, expYear: 2060, cvc: '123' };
    expect((await member.post('/cards', card)).status).not.toBe(500);
  }

  /** Left to chance, a member would seldom have the paid-up subscription that these moves need. */
  const subscribed =
    (move: (id: string, when: number, n: number) => Promise<unknown>) =>
    async (when: number, n: number) => {
      const paidUp = async () =>
        (await live()).find((held) => held.status === 'active' && held.nextCharge !== null);
      if (!(await paidUp())) {
        world.setMood('well');
        await operator.moves.reopen();
        await saveCardAgain();
        const planId = pick([gym.monthly, gym.premium], n).id;
        const today = {
          ...choice(n),
          planId,
          homeCenterId: gym.center.id,
          startDate: world.today(),
        };
        await steps.buy(today, member.cardId, AT_ONCE);
        await check();
      }
      const held = await paidUp();
      if (held) await move(held.id, when, n);
    };

  const moves = {
    ...operator.moves,

    async buy(when: number, n: number) {
      if ((await live()).length < 3)
        await steps.buy(choice(n), pick([...cards, cards[0]!], when), when);
    },
    buyInstead: subscribed(async (_, when, n) => {
      const subscriptions = (await live()).filter(
        ({ nextBillingDate }) => nextBillingDate !== null,
      );
      await steps.buy(
        { ...choice(n), stopsRenewalOf: pick(subscriptions, n).id },
        member.cardId,
        when,
      );
    }),
    cancel: onMembership(({ id }, when) => steps.cancel(id, when)),
    resume: onMembership(
      ({ id }, when) => steps.resume(id, when),
      ({ status }) => status === 'cancel_pending',
    ),
    change: onMembership(({ id }, when, n) => steps.change(id, choice(n), when)),
    moveHome: onMembership(({ id, pendingChange, ...held }, when, n) => {
      const { planId, addOnIds } = n % 2 ? held : (pendingChange ?? held);
      return steps.change(id, { planId, addOnIds, homeCenterId: pick(world.centers, n).id }, when);
    }),
    withdraw: onMembership(
      ({ id }, when) => steps.withdraw(id, when),
      ({ pendingChange }) => pendingChange !== null,
    ),
    payNow: onMembership(
      ({ id }, when, n) => steps.payNow(id, when, n),
      ({ status }) => status === 'past_due',
    ),
    deleteAccount: (when: number, n: number) => decide(dialogs.deletion(), when, nextDay(n)),
    confirmLeftOpen: async () => leftOpen.shift()?.(),
    repeat: async () => dialogs.repeats.shift()?.(),

    swapCard: onMembership(({ id }, _, n) => swapCard(id, n)),
    killKey: subscribed(async (_, __, n) => {
      service.killKey(ledger().at(-1)!.token);
      await nextCharge(n);
    }),
    saveCardAgain,

    flipGateway: async (n: number) => world.setMood(pick(ANY_MOOD, n)),
    pause: (n: number) => minutesPass(n % 70),
    wait: (time: number, n: number) => goTo(plusDays(world.today(), n % 4), pick(TIMES, time)),
    outage: (time: number, n: number) =>
      goTo(plusDays(world.today(), n % 45), pick(TIMES, time), false),
    nextCharge: (_: number, n: number) => nextCharge(n),

    /** The costliest moment to leave: the charge is out, and we do not know what became of it. */
    cancelMidCharge: subscribed(async (_, how, n) => {
      const mood = pick(['losingReplies', 'late', 'slow', 'late'] as const, how);
      world.setMood(mood);
      if (mood === 'slow') world.duringNextCharge = () => check().then(cancelWhatIsBeingCharged);
      await nextCharge(n);
      world.duringNextCharge = undefined;
      await check();
      await cancelWhatIsBeingCharged();
      world.setMood(pick(['well', 'refusingForNow', 'refusingForGood'] as const, n));
      await minutesPass(15);
      await service.arrive();
    }),
    /** The dialog is still open when the renewal goes out. */
    leaveTooLate: subscribed(async (id, how, n) => {
      const dialog = await (how % 2 ? dialogs.cancel(id) : dialogs.deletion());
      world.setMood(n % 3 ? 'losingReplies' : 'well');
      await nextCharge(n);
      await check();
      await dialog?.();
    }),
    declineAndPay: subscribed(async (id, when, n) => {
      world.setMood('declining');
      await nextCharge(n);
      world.setMood('well');
      await check();
      await steps.payNow(id, when, n);
    }),
    /** Every center stays closed until the next charge is due. */
    shutDown: subscribed(async (_, how, n) => {
      await operator.moves.close(EVERY_CENTER, how);
      await nextCharge(n);
      await check();
      await operator.moves.reopen();
    }),
    changeAndWithdraw: subscribed(async (id, when, n) => {
      await steps.change(id, choice(n), AT_ONCE);
      await steps.withdraw(id, when);
    }),
    cancelAndResume: subscribed(async (id, when) => {
      await steps.cancel(id, AT_ONCE);
      await check();
      await steps.resume(id, when);
    }),
  };

  /** With the gateway well again, nothing may stay open, unrecorded or unrefunded. */
  async function settleUp() {
    world.setMood('well');
    for (let days = 0; days < 3; days++) {
      await goTo(plusDays(world.today(), 1), '12:00');
      await operator.tidyBooks();
      await check();
    }
    const paid = await check();
    checkAgainstLedger(paid, ledger(), ({ result }) => result === 'declined');
    if (consent.checkRefundedAfterCancel(paid) > 0) met.add('a charge came too late');
    expect(await auditFindings(sandbox), 'nothing is left open').toEqual([]);
    if (dialogs.isDeleted()) {
      expect([...service.billingKeys.keys()], 'a deletion leaves no billing key').toEqual([]);
    }

    for (const { purpose, status, declineReason } of paid) {
      met.add(`${purpose} ${status}`);
      if (declineReason === 'card_unusable') met.add('a billing key was dead');
    }
    for (const { failure } of ledger()) if (failure === 'BANK_CLOSED') met.add('a bank was closed');
    for (const { state } of await sandbox.db.select().from(tables.orders)) {
      if (state === 'late') met.add('a charge arrived after its order was closed');
    }
    for (const { endedBy } of await sandbox.db.select().from(tables.memberships)) {
      if (endedBy === 'closure') met.add('a closure ended a subscription');
    }
  }

  return { moves, check, settleUp, isDeleted: dialogs.isDeleted };
}

export type Move = keyof Awaited<ReturnType<typeof startPlayer>>['moves'];
