import { sql } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { audit } from '../billing/audit/audit';
import { finishPaymentsInFlight } from '../billing/engine/applyRule';
import type { PaymentGateway } from '../ports';
import type { Gym } from './catalog';
import { ok } from './client';
import type { Choice } from './member';
import { type Member, type Sandbox, type SandboxSetup, startSandbox } from './sandbox';

export const DECLINING_CARD = '4000000000000002';
export const OTHER_CARD = '5555555555554444';

type Script = Partial<Pick<PaymentGateway, 'charge' | 'refund' | 'lookUp'>>;

export async function auditFindings(sandbox: Pick<Sandbox, 'services'>) {
  const findings = [];
  for await (const finding of audit(sandbox.services)) findings.push(finding);
  return findings;
}

/**
 * Gives each test one member and one gym on empty books, at 10:00 on 10 March 2027, and checks
 * afterwards that our payments still equal the gateway's ledger.
 */
export function useScenario(setup: SandboxSetup & { auditAfterEach?: boolean } = {}) {
  const scene = {
    sandbox: undefined as unknown as Sandbox,
    member: undefined as unknown as Member,
    gym: undefined as unknown as Gym,
    standIn: undefined as unknown as PaymentGateway,
    /** Operations set here replace the stand-in's. */
    script: {} as Script,

    emptyBooks: () =>
      scene.sandbox.db.execute(sql`truncate profiles, notices, sandbox_ledger cascade`),

    /** The ₩59,000 subscription. */
    sub: (choice: Partial<Choice> = {}) => ({
      planId: scene.gym.monthly.id,
      homeCenterId: scene.gym.center.id,
      ...choice,
    }),
    /** Three months with a towel, ₩165,000. */
    pass: (choice: Partial<Choice> = {}) =>
      scene.sub({ planId: scene.gym.pass.id, addOnIds: [scene.gym.towel.id], ...choice }),
    /** Returns the new membership's path. */
    buy: async (choice: Choice) => `/memberships/${(await scene.member.buy(choice)).membership.id}`,
    read: (path: string) => ok(scene.member.get(path)),
    memberships: async (query = '') => (await scene.read(`/memberships${query}`)).items,
    /** Oldest first. */
    payments: async () => (await scene.read('/payments?limit=200')).items.reverse(),
    /** Each payment as "MM-DD status amount". */
    history: async () =>
      (await scene.payments()).map(
        ({ paidAt, status, amountKrw }) => `${seoulDay(paidAt).slice(5)} ${status} ${amountKrw}`,
      ),
    timeline: async (path: string) => (await scene.read(path)).timeline.map(({ kind }) => kind),
    entries: async (path: string, kind: string) =>
      (await scene.read(path)).timeline.filter((entry) => entry.kind === kind),
    ledger: () => scene.sandbox.ledger(scene.member.profileId),
    /** Oldest first. */
    mails: async () => (await scene.sandbox.outbox(scene.member.email)).reverse(),

    /** Moves a subscription to a new card with this number. */
    async switchCard(path: string, number: string) {
      const card = await scene.member.addCard(number);
      await ok(scene.member.post(`${path}/card`, { cardId: card.id }));
      return card;
    },

    /** A subscription that was declined on 10 April, at 10:00 on that day. */
    async pastDue() {
      const path = await scene.buy(scene.sub());
      await scene.switchCard(path, DECLINING_CARD);
      await scene.sandbox.moveClock('2027-04-10');
      return path;
    },

    /** Confirms a change at the quoted amounts. */
    async change(path: string, choice: object, extra: object = {}) {
      const { totalKrw, refundKrw } = await ok(scene.member.post(`${path}/change-quote`, choice));
      const body = {
        ...choice,
        expectedTotalKrw: totalKrw,
        expectedRefundKrw: refundKrw,
        ...extra,
      };
      return scene.member.pay(`${path}/change`, body);
    },

    /** The next charge reaches the gateway, and its reply waits for `release`. */
    holdNextCharge() {
      let arrive: () => void;
      let release: () => void;
      const arrived = new Promise<void>((resolve) => (arrive = resolve));
      const released = new Promise<void>((resolve) => (release = resolve));
      scene.script.charge = async (order) => {
        delete scene.script.charge;
        const result = await scene.standIn.charge(order);
        arrive();
        await released;
        return result;
      };
      return { arrived, release: release! };
    },
  };

  beforeAll(async () => {
    scene.sandbox = await startSandbox({
      ...setup,
      wrapGateway(standIn) {
        scene.standIn = standIn;
        return {
          charge: (order) => (scene.script.charge ?? standIn.charge)(order),
          refund: (order) => (scene.script.refund ?? standIn.refund)(order),
          lookUp: (...asked) => (scene.script.lookUp ?? standIn.lookUp)(...asked),
        };
      },
    });
    return () => scene.sandbox.close();
  });

  beforeEach(async () => {
    await scene.emptyBooks();
    await scene.sandbox.setClock('2027-03-10');
    scene.gym = await scene.sandbox.addGym();
    scene.member = await scene.sandbox.newMember();
  });

  afterEach(async () => {
    await finishPaymentsInFlight(scene.sandbox.services);
    scene.script = {};
    await scene.sandbox.setGateway('approve');
    if (setup.auditAfterEach === false) return;
    expect((await auditFindings(scene.sandbox)).filter(({ difference }) => difference)).toEqual([]);
  });

  return scene;
}

export const refusal = (status: number, code: string, details = {}) => ({
  status,
  body: { code, ...details },
});
