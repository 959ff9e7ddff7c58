import { Platform } from 'react-native';
import { reportFailedCall } from './crashReports';
import { type Failure, isFailure, RequestFailed } from './failure';

const TIME_OUT_MS = 15_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface Call {
  query?: Record<string, string | number | undefined>;
  body?: object;
  idempotencyKey?: string;
  /** In place of the present session's. */
  token?: string;
}

/** Gives the reply's JSON, or throws `RequestFailed`. */
export type Http = <Reply>(method: Method, path: string, call?: Call) => Promise<Reply>;

interface Connection {
  address: string;
  token(): string | undefined;
  onSessionOver(): void;
}

function withQuery(path: string, query: Call['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

type Answer = { reply: unknown } | { failure: Failure };

async function exchange(url: string, request: RequestInit): Promise<Answer> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIME_OUT_MS);
  try {
    const response = await fetch(url, { ...request, signal: deadline.signal });
    const reply: unknown = response.status === 204 ? null : await response.json();
    if (response.ok) return { reply };
    if (isFailure(reply)) return { failure: { ...reply, status: response.status } };
    return { failure: { code: 'service_unavailable', message: `HTTP ${response.status}` } };
  } catch {
    return deadline.signal.aborted
      ? { failure: { code: 'timed_out', message: 'The request timed out' } }
      : { failure: { code: 'unreachable', message: 'The server could not be reached' } };
  } finally {
    clearTimeout(timer);
  }
}

export function createHttp({ address, token, onSessionOver }: Connection): Http {
  return async <Reply>(method: Method, path: string, call: Call = {}): Promise<Reply> => {
    if (!__DEV__ && Platform.OS !== 'web' && !address.startsWith('https://')) {
      throw new RequestFailed({ code: 'insecure_address', message: 'The API must use https' });
    }
    const bearer = call.token ?? token();
    const answer = await exchange(address + withQuery(path, call.query), {
      method,
      headers: {
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...(call.body && { 'Content-Type': 'application/json' }),
        ...(call.idempotencyKey && { 'Idempotency-Key': call.idempotencyKey }),
      },
      body: call.body && JSON.stringify(call.body),
    });
    if ('reply' in answer) return answer.reply as Reply;
    // A late 401 for an earlier session must not end the one that followed it.
    if (answer.failure.status === 401 && bearer && bearer === token()) onSessionOver();
    // While the server is out of reach, that one is asked every few seconds.
    if (path !== '/health') reportFailedCall(method, path, answer.failure);
    throw new RequestFailed(answer.failure);
  };
}
