import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');

/** A folder's own files, without its subfolders. */
const filesIn = (workspace, folder) =>
  readdirSync(join(ROOT, workspace, folder), { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => `${folder}/${name}`);

// Low to high. A file imports from its own line and from earlier ones; a new folder needs a line.
const APP = [
  ['locales', 'assets'],
  filesIn('app', 'utils'),
  ['utils/map'],
  ['utils/text'],
  ['utils/device'],
  ['context'],
  ['billing'],
  filesIn('app', 'store'),
  ['store/hooks'],
  ['components/ui'],
  ['components/forms'],
  ['components/confirm'],
  ['components/centers'],
  ['components/checkin'],
  ['components/cards'],
  ['components/checkout'],
  ['components/membership'],
  ['components/picker'],
  ['components/account'],
  ['components/frame'],
  ['screens'],
  ['Navigator.tsx'],
  ['App.tsx'],
];

const BELOW_BILLING = [['utils', 'db', 'ports.ts'], ['http'], ['catalog', 'service', 'gateway']];
const SERVER = [
  ...BELOW_BILLING,
  ['billing/engine'],
  [...filesIn('server', 'billing'), 'billing/run', 'billing/audit'],
  ['billing/routes'],
  ['accounts', 'checkin', 'notices'],
  ['door', 'support'],
  ['runBilling.ts'],
  ['sandbox', 'live'],
  ['app.ts'],
  ['cli'],
];

const zone = (workspace, importers, allowed) => ({
  target: importers.map((path) => join(ROOT, workspace, path)),
  from: join(ROOT, workspace),
  except: [...allowed, 'node_modules', 'package.json'],
  message: 'Imports run one way: see scripts/importOrder.js.',
});

const zonesOf = (workspace, order, forAll = []) =>
  order.map((line, index) =>
    zone(workspace, line, [...order.slice(0, index + 1).flat(), ...forAll]),
  );

/** For ESLint's import/no-restricted-paths. */
export const zones = [
  ...zonesOf('app', APP),
  // services.ts is the type of what every use case is given.
  ...zonesOf('server', SERVER, ['services.ts']),
  zone('server', ['services.ts'], BELOW_BILLING.flat()),
  zone('core', ['wording'], ['wording', 'contract']),
  { target: join(ROOT, 'core/rules/billing'), from: join(ROOT, 'core/rules/entry') },
];
