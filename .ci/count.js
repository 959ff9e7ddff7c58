// Adds up the test runners' JSON reports. A step that fails with no failed test counts as one.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [stepsFile, reportsFolder] = process.argv.slice(2);
const failedSteps = readFileSync(stepsFile, 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('0 '));
const reports = readdirSync(reportsFolder).map((name) =>
  JSON.parse(readFileSync(join(reportsFolder, name), 'utf8')),
);
const total = (field) => reports.reduce((sum, report) => sum + report[field], 0);
const failed = Math.max(total('numFailedTests'), failedSteps.length);

for (const step of failedSteps) console.log(`Failed, with exit status ${step.replace(' ', ': ')}`);
console.log(`${total('numPassedTests')} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
