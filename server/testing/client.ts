import type { FastifyInstance } from 'fastify';

export interface Answer<Body = any> {
  status: number;
  body: Body;
  headers: Record<string, any>;
}

type Headers = Record<string, string>;
type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Client {
  /** A string body is sent as it is; anything else as JSON. */
  send<Body = any>(
    method: Method,
    url: string,
    body?: unknown,
    headers?: Headers,
  ): Promise<Answer<Body>>;
  get<Body = any>(url: string, headers?: Headers): Promise<Answer<Body>>;
  post<Body = any>(url: string, body?: unknown, headers?: Headers): Promise<Answer<Body>>;
  put<Body = any>(url: string, body?: unknown): Promise<Answer<Body>>;
  delete<Body = any>(url: string): Promise<Answer<Body>>;
}

export function clientOf(app: FastifyInstance, always: Headers = {}): Client {
  const send: Client['send'] = async (method, url, body, headers) => {
    const response = await app.inject({
      method,
      url,
      payload: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...always,
        ...headers,
      },
    });
    const isJson = String(response.headers['content-type']).includes('json') && response.body;
    return {
      status: response.statusCode,
      body: (isJson ? response.json() : response.body) as any,
      headers: response.headers,
    };
  };
  return {
    send,
    get: (url, headers) => send('GET', url, undefined, headers),
    post: (url, body, headers) => send('POST', url, body, headers),
    put: (url, body) => send('PUT', url, body),
    delete: (url) => send('DELETE', url),
  };
}

/** The body of an answer that must be a success. */
export async function ok<Body = any>(answer: Answer<Body> | Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`Expected a success, got ${status} ${JSON.stringify(body)}`);
  return body;
}
