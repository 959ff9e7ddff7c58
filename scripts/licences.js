// Lists the licences of the packages whose code the bundles hold.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENVIRONMENT, npm, ROOT } from './checkout.js';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;

/** What these packages carry inside their own files, under another licence. */
const CARRIED = {
  'zxing-wasm':
    'Its WebAssembly is built from ZXing-C++, under Apache-2.0: https://github.com/zxing-cpp/zxing-cpp',
  '@expo/vector-icons':
    'Its Ionicons font is by Ionic, under the MIT licence: https://github.com/ionic-team/ionicons',
};

/** From the source maps of a second export, since the one that ships has none. */
export function webAppFiles() {
  const folder = join(ROOT, 'app/.expo/mapped');
  const expoExport = ['exec', '--workspace=app', '--', 'expo', 'export', '--platform', 'web'];
  const status = npm([...expoExport, '--source-maps', '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  if (status !== 0) throw new Error('Could not export the web app with source maps.');
  const sources = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
  rmSync(folder, { recursive: true });
  return sources;
}

function entryOf(folder) {
  const { name, version, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map((entry) => readFileSync(join(folder, entry.name), 'utf8').trim());
  if (!license && texts.length === 0) throw new Error(`${name} is bundled, but states no licence.`);
  const heading = `## ${name} ${version} (${license ?? 'as below'})`;
  const body =
    texts.length > 0 ? texts : ['The package names its licence and ships no text of it.'];
  return [heading, CARRIED[name], ...body].filter(Boolean).join('\n\n');
}

/** `bundles` has each bundle's title and its source files, as paths from the checkout's root. */
export function licenceList(bundles) {
  const sections = Object.entries(bundles).map(([title, files]) => {
    const folders = new Set(files.flatMap((file) => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
    const entries = new Set([...folders].map((folder) => entryOf(join(ROOT, folder))));
    return [`# Bundled in ${title}`, ...[...entries].sort()].join('\n\n');
  });
  return `${sections.join('\n\n\n')}\n`;
}
