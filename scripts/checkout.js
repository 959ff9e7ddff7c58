// What the root scripts share. Plain JavaScript with no imports to install, since it runs first.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Every module that Expo needs is installed, so it has nothing to ask its servers.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The arguments that make Node run the npm that started this script. */
function npmArguments(args) {
  if (!process.env.npm_execpath) throw new Error('Run this through npm, as in "npm start".');
  return [process.env.npm_execpath, ...args];
}

/** Runs npm to its end, and gives its exit status. */
export function npm(args, options = {}) {
  const how = { cwd: ROOT, stdio: 'inherit', ...options };
  return spawnSync(process.execPath, npmArguments(args), how).status ?? 1;
}

/** Reports on standard error, since `npm pack` gives its result on standard output. */
function prepareWith(doing, args, environment = {}) {
  console.error(`${doing}…`);
  const status = npm(args, { stdio: ['ignore', 2, 2], env: { ...process.env, ...environment } });
  if (status !== 0) process.exit(status);
}

function packagesIn(lockfile) {
  return JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;
}

function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(join(ROOT, record))) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || optional || installed[path]?.version === version,
  );
}

export function ensureInstalled() {
  if (isInstalled()) return;
  prepareWith('Installing', ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']);
}

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|coverage|testing|.*\.test\.tsx?)$/;

function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(path) : path;
    });
}

export function ensureWebBuilt() {
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...sourceFiles('app'), ...sourceFiles('core')].sort()) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  const sources = hash.digest('hex');
  const stamp = join(ROOT, 'app/.expo/web-build-sources');
  const built = existsSync(stamp) && existsSync(join(ROOT, 'app/dist/index.html'));
  if (built && readFileSync(stamp, 'utf8') === sources) return;

  rmSync(stamp, { force: true });
  const expoExport = ['exec', '--workspace=app', '--', 'expo', 'export', '--platform', 'web'];
  prepareWith('Building the web app', expoExport, EXPO_ENVIRONMENT);
  // The server sends a file's .gz twin in its place.
  for (const name of readdirSync(join(ROOT, 'app/dist'), { recursive: true })) {
    const file = join(ROOT, 'app/dist', name);
    if (/\.(js|wasm|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, sources);
}
