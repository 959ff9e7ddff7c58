import { failureOf } from '../utils/failure';
import type { Http } from '../utils/http';
import { api } from './api';
import { catalogApi } from './catalogApi';
import type { AppStore } from './store';

const SLOW_CALL_MS = 500;
const LEAST_PATIENCE_MS = 2_000;

export interface Connection {
  /** The same calls, watched for whether the server answers. */
  http: Http;
  /** False at launch, until the server is first heard, and while offline. */
  isAnswering(): boolean;
  /** Asks the server whether it is there. */
  check(): Promise<unknown>;
  /** Calls the listener once, if the app goes offline before the returned function is called. */
  onOffline(listener: () => void): () => void;
}

/**
 * A server that cannot be reached counts as offline. Any slow or failed call raises the question,
 * and only /health decides it, so that one slow route does not take the app offline.
 */
export function watchConnection(server: Http, store: () => AppStore): Connection {
  const { onOnline, onOffline } = api.internalActions;
  let heard = false;
  let answers = 0;
  let patienceMs = LEAST_PATIENCE_MS;

  const isOnline = (): boolean => store().getState().api.config.online;
  const check = (): Promise<unknown> =>
    store().dispatch(
      catalogApi.endpoints.health.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );

  function answered(): void {
    answers++;
    if (heard) return;
    heard = true;
    // This also replaces whatever saved data is on screen.
    store().dispatch(onOnline());
  }

  async function http<Reply>(...request: Parameters<Http>): Promise<Reply> {
    const decides = request[1] === '/health';
    const [startedAt, answersBefore] = [Date.now(), answers];
    function silent(): void {
      if (!decides) return void check();
      if (answers > answersBefore) return;
      heard = false;
      if (isOnline()) store().dispatch(onOffline());
    }
    const timer = setTimeout(silent, decides ? patienceMs : SLOW_CALL_MS);
    try {
      const reply = await server<Reply>(...request);
      // A network that is merely slow would otherwise go off and on with every check.
      if (decides) patienceMs = Math.max(LEAST_PATIENCE_MS, 2 * (Date.now() - startedAt));
      answered();
      return reply;
    } catch (error) {
      const { code, status } = failureOf(error);
      if (status !== undefined) answered();
      else if (code !== 'insecure_address') silent();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    http,
    check,
    isAnswering: () => heard && isOnline(),
    onOffline(listener) {
      const stop = store().subscribe(() => {
        if (isOnline()) return;
        stop();
        listener();
      });
      return stop;
    },
  };
}
