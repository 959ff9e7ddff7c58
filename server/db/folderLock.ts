import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

async function socketFor(folder: string): Promise<string> {
  const hash = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex');
  const name = `gym-finder-${hash.slice(0, 16)}`;
  return process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : join(tmpdir(), `${name}.sock`);
}

function isListening(path: string): Promise<boolean> {
  const socket = connect(path);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/**
 * Two processes on one embedded database would silently lose rows, so the second is refused.
 * The lock file goes stale unless its holder keeps touching it, which frees it after a crash.
 * A holder that is busy or suspended with Ctrl-Z stops touching it too, but its socket stays open.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true });
  const inUse = new Error(
    `Another process is using the embedded database in ${folder}. Stop it first. ` +
      'After a crash, the lock frees itself within 15 seconds.',
  );
  const socket = await socketFor(folder);
  if (await isListening(socket)) throw inUse;
  const options = { lockfilePath: join(folder, 'lock'), stale: 10_000, update: 2_000 };
  const unlock = await lock(folder, options).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ELOCKED' ? inUse : error;
  });

  if (process.platform !== 'win32') await rm(socket, { force: true });
  const presence = createServer((caller) => caller.destroy())
    .listen(socket)
    .unref();
  await once(presence, 'listening');
  return async () => {
    presence.close();
    await unlock();
  };
}
