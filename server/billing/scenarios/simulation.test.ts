import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { useScenario } from '../../testing/scenario';
import { type Move, startPlayer } from '../../testing/simulationPlayer';

// For a longer search: SIMULATION_RUNS=200 SIMULATION_SEED=7 npx vitest run simulation
const numRuns = Number(process.env.SIMULATION_RUNS ?? 4);
const seed = Number(process.env.SIMULATION_SEED ?? 2027);
const TWO_YEARS = 731;

const WEIGHTS: Record<Move, number> = {
  buy: 6,
  repeat: 2,
  cancel: 2,
  resume: 2,
  change: 4,
  withdraw: 1,
  swapCard: 3,
  payNow: 3,
  reprice: 2,
  refundByHand: 2,
  flipGateway: 4,
  wait: 5,
  outage: 1,
  nextCharge: 10,
  cancelMidCharge: 1,
};
const move = fc.constantFrom(
  ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array<Move>(weight).fill(name as Move)),
);
const step = fc.noBias(fc.tuple(move, fc.nat(999), fc.nat(999)));

const scene = useScenario();

it('keeps the books right through two random years', { timeout: numRuns * 60_000 }, async () => {
  const met = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.nat(365), fc.infiniteStream(step), async (offset, steps) => {
      await scene.emptyBooks();
      const start = plusDays('2027-01-01', offset);
      const player = await startPlayer(scene, start);
      for (const [name, first, second] of steps) {
        if (player.today() >= plusDays(start, TWO_YEARS)) break;
        await player.moves[name](first, second);
        await player.check();
      }
      const { payments, chargedAfterCancel } = await player.finish();
      for (const { purpose, status } of payments) met.add(`${purpose} ${status}`);
      if (chargedAfterCancel > 0) met.add('charged after a cancel');
    }),
    { numRuns, seed, endOnFailure: true },
  );

  // A simulation that never reaches these cases would prove nothing about them.
  expect([...met].sort()).toEqual([
    'charged after a cancel',
    'pay_now failed',
    'pay_now succeeded',
    'purchase failed',
    'purchase succeeded',
    'refund refunded',
    'renewal failed',
    'renewal succeeded',
  ]);
});
