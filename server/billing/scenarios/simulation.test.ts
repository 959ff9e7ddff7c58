import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { type Move, startPlayer } from '../../testing/simulationPlayer';
import { startWorld } from '../../testing/simulationWorld';

// For a longer search: SIMULATION_RUNS=50 SIMULATION_SEED=7 npx vitest run simulation
const numRuns = Number(process.env.SIMULATION_RUNS ?? 3);
const seed = Number(process.env.SIMULATION_SEED ?? 2027);
const MOVES_IN_A_RUN = 250;

const WEIGHTS: Record<Move, number> = {
  buy: 12,
  buyInstead: 5,
  repeat: 3,
  confirmLeftOpen: 8,
  cancel: 3,
  resume: 2,
  cancelAndResume: 8,
  change: 6,
  moveHome: 3,
  withdraw: 2,
  changeAndWithdraw: 9,
  payNow: 3,
  declineAndPay: 9,
  leaveTooLate: 4,
  deleteAccount: 2,
  swapCard: 3,
  killKey: 2,
  saveCardAgain: 3,
  reprice: 3,
  close: 3,
  shutDown: 3,
  reopen: 9,
  refundByHand: 3,
  refundInConsole: 2,
  flipGateway: 9,
  pause: 3,
  wait: 8,
  outage: 2,
  nextCharge: 10,
  cancelMidCharge: 6,
};
const move = fc.constantFrom(
  ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array<Move>(weight).fill(name as Move)),
);
const step = fc.noBias(fc.tuple(move, fc.nat(999), fc.nat(999)));
const steps = fc.array(step, { minLength: MOVES_IN_A_RUN, maxLength: MOVES_IN_A_RUN });

const CONFIRMATIONS = [
  'purchase',
  'pay now',
  'change',
  'withdrawal',
  'cancel',
  'resume',
  'deletion',
];
const CASES = [
  ...CONFIRMATIONS.flatMap((name) => [`${name} as quoted`, `${name} refused as stale`]),
  ...['purchase', 'renewal', 'pay_now'].flatMap((kind) => [`${kind} succeeded`, `${kind} failed`]),
  'refund refunded',
  'a purchase stopped a renewal',
  'a home center was moved',
  'a closure ended a subscription',
  'a charge came too late',
  'a charge arrived after its order was closed',
  'a billing key was dead',
  'a bank was closed',
  'a console refund was recorded',
  'a refund was refused for good',
];

/** One member after another, each until they delete their account. */
async function play(start: string, moves: [Move, number, number][], met: Set<string>) {
  const world = await startWorld(start, met);
  const played: string[] = [];
  try {
    let player = await startPlayer(world);
    for (const [name, first, second] of moves) {
      played.push(`${world.now().toISOString()} ${name}(${first}, ${second})`);
      await player.moves[name](first, second);
      await player.check();
      if (!player.isDeleted()) continue;
      await player.settleUp();
      player = await startPlayer(world);
    }
    await player.settleUp();
  } catch (error) {
    console.error(`The last moves:\n${played.slice(-20).join('\n')}`);
    throw error;
  } finally {
    await world.close();
  }
}

it(
  'keeps the books right through years of random moves',
  { timeout: numRuns * 90_000 },
  async () => {
    const met = new Set<string>();
    await fc.assert(
      fc.asyncProperty(fc.nat(365), steps, (offset, moves) =>
        play(plusDays('2027-01-01', offset), moves, met),
      ),
      { numRuns, seed, endOnFailure: true },
    );

    // A simulation that never reaches these cases would prove nothing about them.
    expect(CASES.filter((name) => !met.has(name))).toEqual([]);
  },
);
