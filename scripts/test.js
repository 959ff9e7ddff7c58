import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { ensureInstalled, npm } from './checkout.js';

ensureInstalled();

const vitest = ['exec', '--', 'vitest', 'run', '--project', 'node'];
const jest = ['test', '--workspace=app', '--'];
const reports = process.env.TEST_REPORTS;
if (reports) {
  mkdirSync(reports, { recursive: true });
  vitest.push('--reporter=default', '--reporter=json');
  vitest.push(`--outputFile.json=${resolve(reports, 'node.json')}`);
  jest.push('--json', `--outputFile=${resolve(reports, 'app.json')}`);
}

// Both run, so that one failure does not hide another.
process.exitCode = Math.max(npm(vitest), npm(jest));
