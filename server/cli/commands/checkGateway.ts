import { cardFieldsOf } from '../../gateway/cardFields';
import { checkGateway, type Verdict } from '../../gateway/check/checkGateway';
import { readTestCards } from '../../gateway/check/testCards';
import { loadGateway } from '../../live/setup';
import { type OutputOptions, print, progress, table } from '../output';
import { readSettings } from '../settings';
import { stopSignal } from '../stopSignal';

function rowsOf({ result, name, rule, detail }: Verdict): string[][] {
  const row = [result === 'broken' ? 'BROKEN' : result, name, rule];
  return detail === undefined ? [row] : [row, ['', '', `→ ${detail}`]];
}

export async function runGatewayCheck(options: OutputOptions & { cards?: string }): Promise<void> {
  const gateway = await loadGateway(readSettings());
  const cards = await readTestCards(await cardFieldsOf(gateway), options.cards);
  const signal = stopSignal();
  const show = progress();
  const onCheck = (name: string): void => show(`Checking ${name}`);
  const checks = await checkGateway(gateway, cards, { signal, onCheck });

  const countOf = (wanted: Verdict['result']): number =>
    checks.filter(({ result }) => result === wanted).length;
  const [kept, broken, skipped] = [countOf('kept'), countOf('broken'), countOf('skipped')];
  await print(options, { checks, kept, broken, skipped }, () => [
    table(checks.flatMap(rowsOf)),
    `Rules kept: ${kept}. Broken: ${broken}. Not tried: ${skipped}.`,
  ]);
  if (broken > 0 || signal.aborted) process.exitCode = 1;
}
