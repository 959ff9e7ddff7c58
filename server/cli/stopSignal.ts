/** Longer than any gateway call is waited for, since hanging up would not cancel it. */
const DRAIN_LIMIT_MS = 100_000;
const PARENT_CHECK_MS = 250;

/** npm runs a command through a shell, which dies of a SIGTERM without passing it on. */
function stopWithParent(stop: AbortController): void {
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || stop.abort(), PARENT_CHECK_MS).unref();
}

/** Aborts on SIGTERM or Ctrl-C. Repeats are ignored, since npm passes one Ctrl-C on as two. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const name of ['SIGTERM', 'SIGINT']) process.on(name, () => stop.abort());
  if (['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) stopWithParent(stop);
  stop.signal.addEventListener('abort', () => {
    setTimeout(() => {
      process.stderr.write(
        'Gave up waiting for work under way. The next billing run settles it.\n',
      );
      process.exit(1);
    }, DRAIN_LIMIT_MS).unref();
  });
  return stop.signal;
}
