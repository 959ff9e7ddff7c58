// Builds what the package ships: the web app, the command as a bundle, the adapters' types, and
// the licences of what the bundles hold.
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { ensureWebBuilt, npm, ROOT } from './checkout.js';
import { licenceList, webAppFiles } from './licences.js';

// `npx gym-finder` links the checkout on every call, which runs `prepare`. It needs no build.
if (process.env.npm_command === 'exec') process.exit();

// As deep as server/cli, so that the web app has the same relative path from both.
const outdir = join(ROOT, 'dist/server');
rmSync(join(ROOT, 'dist'), { recursive: true, force: true });

// Bundled, so that an install runs the very versions that were tested. npm would ignore our
// lockfile and overrides there. Only packages with binary files stay outside.
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/cli/main.ts'],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: ['@electric-sql/pglite', '@node-rs/argon2'],
  // Its default entry is itself a bundle, which would hide two packages from the list of licences.
  alias: { proj4: 'proj4/lib/index.js' },
  metafile: true,
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
});
for (const folder of ['server/db/migrations', 'server/sandbox/console']) {
  cpSync(join(ROOT, folder), join(outdir, basename(folder)), { recursive: true });
}

const declare = ['--declaration', '--emitDeclarationOnly', '--outDir', 'dist', '--lib', 'es2023'];
process.exitCode = npm(['exec', '--', 'tsc', 'server/ports.ts', ...declare]);

ensureWebBuilt();

const bundles = { 'the server': Object.keys(metafile.inputs), 'the web app': webAppFiles() };
writeFileSync(join(ROOT, 'dist/THIRD-PARTY-LICENSES.txt'), licenceList(bundles));
