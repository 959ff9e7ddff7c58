import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { SETTING_NAMES } from '../settings';

const CHECKOUT_BIN = fileURLToPath(new URL('../../../bin/gym-finder.js', import.meta.url));

type Environment = Record<string, string | undefined>;

export interface Ended {
  /** Null if a signal ended it. */
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningCommand {
  child: ChildProcess;
  ended: Promise<Ended>;
  /** SIGTERM, unless another signal is given. */
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

export interface RunningServer extends RunningCommand {
  url: string;
  /** Empty in live mode. */
  sandboxKey: string;
}

export interface SpawnOptions {
  bin?: string;
  cwd?: string;
}

/** The real command as one child process. Of the product's settings it sees only those given. */
export function spawnCommand(
  args: string[],
  settings: Environment = {},
  { bin = CHECKOUT_BIN, cwd }: SpawnOptions = {},
): RunningCommand {
  const unset = Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined]));
  const child = spawn(process.execPath, [bin, ...args], {
    cwd,
    env: { ...process.env, ...unset, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = new Promise<Ended>((resolve) =>
    child.on('close', (status) => resolve({ status, ...output })),
  );
  return { child, ended, stop: (signal = 'SIGTERM') => (child.kill(signal), ended) };
}

export function runCommand(...given: Parameters<typeof spawnCommand>): Promise<Ended> {
  return spawnCommand(...given).ended;
}

/** `serve` with these flags, on a free port unless PORT is given. Resolves once it is ready. */
export function startServer(
  flags: string[],
  settings: Environment,
  options?: SpawnOptions,
): Promise<RunningServer> {
  const running = spawnCommand(['serve', '--json', ...flags], { PORT: '0', ...settings }, options);
  return new Promise((resolve, reject) => {
    createInterface(running.child.stdout!).once('line', (line) => {
      const { url, sandboxKey = '' } = JSON.parse(line);
      resolve({ ...running, url, sandboxKey });
    });
    void running.ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
}
