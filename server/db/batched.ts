import DataLoader from 'dataloader';

const MAX_BATCH = 250;

/**
 * Lets callers ask one at a time while the database sees one statement for all who asked in the
 * same turn of the event loop. Nothing is cached: each statement starts after its callers asked.
 */
export function batched<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
  return (input) => loader.load(input);
}

/** One read, shared by all who ask in the same turn of the event loop. */
export function sharedRead<Output>(read: () => Promise<Output>): () => Promise<Output> {
  let next: Promise<Output> | undefined;
  return () =>
    (next ??= new Promise((resolve) => setImmediate(resolve)).then(() => {
      next = undefined;
      return read();
    }));
}
