import { ok } from './client';
import { IDENTITY, PASSWORD } from './member';
import type { Sandbox } from './sandbox';

export interface Route {
  name: string;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  guard?: 'session' | 'sandboxKey';
  query: string[];
  /** The body's fields, and those of them that are required. */
  fields: string[];
  required: string[];
}

/** Every route, from the API's own description, so that a new one cannot be left out of a test. */
export async function allRoutes(box: Sandbox): Promise<Route[]> {
  const { paths } = await ok(box.guest.get('/openapi.json'));
  return Object.entries<any>(paths).flatMap(([path, operations]) =>
    Object.entries<any>(operations).map(([verb, { security, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase() as Route['method'];
      const body = requestBody?.content['application/json'].schema;
      return {
        name: `${method} ${path}`,
        method,
        path,
        guard: security && (Object.keys(security[0])[0] as Route['guard']),
        query: parameters.filter((each: any) => each.in === 'query').map(({ name }: any) => name),
        fields: Object.keys(body?.properties ?? {}),
        required: body?.required ?? [],
      };
    }),
  );
}

/** A subscriber, and a way to make a well-formed request of theirs for any route. */
export async function subscriberWithRequests(box: Sandbox) {
  const gym = await box.addGym();
  const member = await box.newMember();
  const { membership, payment } = await member.buy({
    planId: gym.monthly.id,
    homeCenterId: gym.center.id,
  });
  const values: Record<string, unknown> = {
    ...IDENTITY,
    email: 'someone@example.com',
    password: PASSWORD,
    language: 'ko',
    consent: true,
    code: '123456',
    method: 'qr',
    centerId: gym.center.id,
    number: '4242424242424242',
    expMonth: 12,
    expYear: 2060,
    cvc: '123',
    planId: gym.pass.id,
    homeCenterId: gym.center.id,
    addOnIds: [],
    startDate: '2027-03-10',
    cardId: member.cardId,
    expectedTotalKrw: 150_000,
    expectedRefundKrw: 0,
    expectedStartDate: '2027-04-10',
    repeatOnly: false,
    resume: false,
    now: '2027-03-11T00:00:00Z',
    runBilling: false,
    mode: 'approve',
    latencyMs: 0,
    count: 1,
  };
  const ids: Record<string, string> = {
    cards: member.cardId,
    memberships: membership.id,
    payments: payment.id,
    centers: gym.center.id,
  };
  function requestFor({ path, fields, method }: Route) {
    const body = Object.fromEntries(fields.map((field) => [field, values[field]]));
    const url = path.replace(/(\w+)\/\{id\}/, (_, kind) => `${kind}/${ids[kind]}`);
    return { url, body: method === 'GET' ? undefined : body };
  }
  return { ...member, gym, membership, payment, requestFor };
}
