import type { PaymentGateway } from '../../ports';
import { Broken, type Check, CHECKS, type Made, Skipped } from './checks';
import type { TestCards } from './testCards';
import { Trial } from './trial';

export interface Verdict extends Pick<Check, 'name' | 'rule'> {
  result: 'kept' | 'broken' | 'skipped';
  detail?: string;
}

export interface CheckOptions {
  /** Skips the checks that remain, and still cleans up. */
  signal?: AbortSignal;
  /** Between tries of a call that the gateway was too busy for. */
  pauseMs?: number;
  onCheck?: (name: string) => void;
}

const CLEAN_UP = { name: 'clean_up', rule: 'No money and no billing key is left behind' };

/** An adapter's error may quote a card, as it was given or in groups. */
function withoutCards(text: string, { approved, declined }: TestCards): string {
  const secrets = [approved, declined ?? {}]
    .flatMap(Object.values)
    .filter((value) => typeof value === 'string');
  const patterns = secrets.map((digits) => `\\b${[...digits].join('[ -]?')}\\b`);
  return text.replace(new RegExp(patterns.join('|'), 'g'), '[card]');
}

export async function checkGateway(
  gateway: PaymentGateway<never>,
  cards: TestCards,
  { signal, pauseMs = 2_000, onCheck }: CheckOptions = {},
): Promise<Verdict[]> {
  const trial = new Trial(gateway, pauseMs);
  const made: Made = {};
  const verdicts: Verdict[] = [];

  for (const { name, rule, run } of CHECKS) {
    try {
      if (signal?.aborted) throw new Skipped('stopped');
      onCheck?.(name);
      await run(trial, made, cards);
      verdicts.push({ name, rule, result: 'kept' });
    } catch (error) {
      const result = error instanceof Skipped ? 'skipped' : 'broken';
      const isOurs = error instanceof Skipped || error instanceof Broken;
      const detail = isOurs ? error.message : `its answer could not be read (${String(error)})`;
      verdicts.push({ name, rule, result, detail: withoutCards(detail, cards) });
    }
  }

  const left = await trial.cleanUp();
  const detail = `${left.join('; ')}. Put that right in the gateway's console`;
  return [
    ...verdicts,
    left.length === 0 ? { ...CLEAN_UP, result: 'kept' } : { ...CLEAN_UP, result: 'broken', detail },
  ];
}
