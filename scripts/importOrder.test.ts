import { readdirSync } from 'node:fs';
import { dirname, extname, relative } from 'node:path';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });
const isSource = (name: string) => /^\w+\.tsx?$/.test(name);
const fileOf = (path: string) =>
  extname(path) ? path : `${path}/${readdirSync(path).find(isSource)}`;

async function isRefused(importer: string, imported: string) {
  const filePath = fileOf(importer);
  const specifier = relative(dirname(filePath), fileOf(imported)).replace(/\.tsx?$/, '');
  const [result] = await eslint.lintText(`import './${specifier}';`, { filePath });
  return result.messages.some(({ ruleId }) => ruleId === 'import/no-restricted-paths');
}

const ORDERS = {
  app: `utils utils/map utils/text utils/device context billing store store/hooks components/ui
    components/forms components/centers components/checkin components/cards components/checkout
    components/membership components/account components/frame screens Navigator.tsx App.tsx`,
  server: `db http catalog billing/engine billing billing/routes accounts door runBilling.ts
    sandbox app.ts cli`,
};
const NEIGHBOURS = Object.entries(ORDERS).flatMap(([workspace, order]) => {
  const paths = order.split(/\s+/).map((path) => `${workspace}/${path}`);
  return paths.slice(1).map((higher, index) => [paths[index], higher]);
});

test.each([
  ...NEIGHBOURS,
  ['server/services.ts', 'server/billing/engine'],
  ['server/billing/run', 'server/accounts'],
  ['core/wording', 'core/rules'],
  ['core/rules/billing', 'core/rules/entry'],
])('%s may not import %s, which may import it', async (lower, higher) => {
  expect(await isRefused(lower, higher)).toBe(true);
  expect(await isRefused(higher, lower)).toBe(false);
});

test('a folder with no place in the order cannot be imported', async () => {
  expect(await isRefused('server/cli', 'server/testing')).toBe(true);
  expect(await isRefused('app/screens', 'app/testing')).toBe(true);
});
