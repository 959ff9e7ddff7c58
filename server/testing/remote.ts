import { randomUUID } from 'node:crypto';
import type { RunningServer } from '../cli/testing/command';
import { type Answer, ok } from './client';

/** A client for a server in another process. */
export function caller(url: string, always: Record<string, string> = {}) {
  return async (method: string, path: string, body?: unknown): Promise<Answer> => {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'idempotency-key': randomUUID(),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...always,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    const headers = Object.fromEntries(response.headers);
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers };
  };
}

export const asMember = (url: string, token: string) =>
  caller(url, { authorization: `Bearer ${token}` });

export const sandboxControl = ({ url, sandboxKey }: RunningServer) =>
  caller(url, { 'x-sandbox-key': sandboxKey });

/** Buys the first plan of this type at the first center, starting today, with the member's first card. */
export async function subscribe(
  member: ReturnType<typeof caller>,
  type = 'monthly',
): Promise<Answer> {
  const [center] = (await ok(member('GET', '/centers'))).items;
  const plans = (await ok(member('GET', `/plans?regionId=${center.regionId}`))).items;
  const plan = plans.find((each: { type: string }) => each.type === type);
  const [card] = (await ok(member('GET', '/cards'))).items;
  return member('POST', '/memberships', {
    planId: plan.id,
    homeCenterId: center.id,
    startDate: (await ok(member('GET', '/me'))).today,
    cardId: card.id,
    expectedTotalKrw: plan.priceKrw,
  });
}

/** A new verified member of a sandbox, with a card. */
export async function sandboxMember(server: RunningServer) {
  const { items } = await ok(sandboxControl(server)('POST', '/sandbox/members', { count: 1 }));
  return { email: items[0].email as string, call: asMember(server.url, items[0].token) };
}
