import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ensureInstalled, EXPO_ENVIRONMENT, ROOT } from './checkout.js';

// In order of how likely each is to be the Wi-Fi, rather than a VPN or a container's bridge.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

const addresses = Object.values(networkInterfaces()).flatMap((list) =>
  list.map((one) => one.address),
);
const [lanAddress] = PRIVATE_RANGES.flatMap((range) => addresses.filter((one) => range.test(one)));
const host = [undefined, '', '0.0.0.0'].includes(process.env.HOST) ? lanAddress : process.env.HOST;
if (!host) {
  console.error("Found no private network. Set HOST to this computer's address on the phone's.");
  process.exit(1);
}

ensureInstalled();

const children = [];
const stopAll = () => children.forEach((child) => child.kill('SIGTERM'));
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/** Either one is useless without the other, so they end together. */
function start(args, options) {
  const child = spawn(process.execPath, args, options).on('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stopAll();
  });
  children.push(child);
  return child;
}

const server = start([join(ROOT, 'bin/gym-finder.js'), 'serve', '--sandbox', '--json'], {
  env: { ...process.env, HOST: host, DATABASE_URL: undefined },
  stdio: ['ignore', 'pipe', 'inherit'],
});

createInterface(server.stdout).once('line', (line) => {
  const { url, consoleUrl, sampleMember } = JSON.parse(line);
  console.log(`API      ${url}\nConsole  ${consoleUrl}`);
  if (sampleMember) console.log(`Sign in  ${sampleMember.email} / ${sampleMember.password}`);

  const app = join(ROOT, 'app');
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  const reach = ['127.0.0.1', 'localhost'].includes(host) ? '--localhost' : '--lan';
  start([expo, 'start', reach, ...process.argv.slice(2)], {
    cwd: app,
    stdio: 'inherit',
    env: {
      ...EXPO_ENVIRONMENT,
      ...process.env,
      PORT: undefined,
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
});
