/** The made-up billing-key service of examples/gateway.js: all that befalls a call on its way. */
import { setTimeout as sleep } from 'node:timers/promises';
import { type Habits, usualHabits } from './habits';
import { failed, type Reply, serviceBooks } from './serviceBooks';

export interface AwkwardSetup {
  /** Its calendar, for the ledger, the nightly window and forgetting keys. Real time by default. */
  now?: () => Date | Promise<Date>;
  /** The milliseconds by which it counts `callsPerSecond`. Real time by default. */
  stopwatch?: () => number;
  habits?: Partial<Habits>;
}

export interface ServiceRequest {
  method: string;
  path: string;
  body?: any;
  idempotencyKey?: string;
}

const KEY_MEMORY_MS = 3 * 3_600_000;

export function awkwardService(setup: AwkwardSetup = {}) {
  const { now = () => new Date(), stopwatch = () => performance.now() } = setup;
  const habits: Habits = { ...usualHabits(), ...setup.habits };
  const books = serviceBooks(habits);
  /** Every call that was made. `turnedAway` counts again those that met the limit or an outage. */
  const calls = {
    registerCard: 0,
    charge: 0,
    refund: 0,
    lookUp: 0,
    listOrders: 0,
    removeCard: 0,
    turnedAway: 0,
  };
  const firstAnswers = new Map<string, { reply: Reply; at: Date }>();
  const admittedAt: number[] = [];
  const onTheWay = new Set<() => Promise<unknown>>();
  const hanging: (() => void)[] = [];
  const hang = () => new Promise<void>((resolve) => hanging.push(resolve));

  function route({
    method,
    path,
    body,
  }: ServiceRequest): [keyof typeof calls, (at: Date) => Reply] {
    const [pathname = '', query] = path.split('?');
    const [, collection, id = ''] = pathname.split('/');
    switch (`${method} ${collection}`) {
      case 'POST billing-keys':
        return ['registerCard', () => books.issueKey(body)];
      case 'DELETE billing-keys':
        return ['removeCard', () => books.deleteKey(id)];
      case 'POST payments':
        return id
          ? ['refund', (at) => books.cancel(id, body, at)]
          : ['charge', (at) => books.pay(body, at)];
      case 'GET payments':
        return ['lookUp', () => books.findPayment(id)];
      case 'GET orders':
        return ['lookUp', () => books.findOrder(id)];
      case 'GET transactions':
        return ['listOrders', () => books.list(new URLSearchParams(query))];
      default:
        throw new Error(`The service has no ${method} ${pathname}`);
    }
  }

  function isOverLimit(): boolean {
    if (habits.callsPerSecond === Infinity) return false;
    const moment = stopwatch();
    while (admittedAt[0]! <= moment - 1000) admittedAt.shift();
    if (admittedAt.length >= habits.callsPerSecond) return true;
    admittedAt.push(moment);
    return false;
  }

  async function actOnce(key: string | undefined, act: (at: Date) => Reply): Promise<Reply> {
    const at = await now();
    if (!key || !habits.repeatsFirstAnswer) return act(at);
    const first = firstAnswers.get(key);
    const isForgotten = first && habits.forgetsKeys && +at - +first.at >= KEY_MEMORY_MS;
    if (first && !isForgotten) return first.reply;
    const reply = act(at);
    firstAnswers.set(key, { reply, at });
    return reply;
  }

  /** Null if the reply is lost. */
  async function answer(request: ServiceRequest): Promise<Reply | null> {
    const [kind, work] = route(request);
    const { down, hangs, lateArrival, losesReplies, latencyMs, registrationMs } = habits;
    const act = () => actOnce(request.idempotencyKey, work);
    calls[kind]++;

    if (down || isOverLimit()) {
      calls.turnedAway++;
      return down ? failed(503, 'MAINTENANCE') : failed(429, 'RATE_LIMITED');
    }
    if (hangs === 'without_acting') return hang().then(() => null);
    if (kind === 'charge' && lateArrival) {
      const arrive = async () => onTheWay.delete(arrive) && act();
      onTheWay.add(arrive);
      if (lateArrival.afterMs !== undefined) setTimeout(arrive, lateArrival.afterMs).unref();
      return lateArrival.answer === 'never' ? hang().then(() => null) : null;
    }

    const released = hangs && hang();
    const reply = await act();
    await released;
    const waitMs = latencyMs + (kind === 'registerCard' ? registrationMs : 0);
    if (waitMs > 0) await sleep(waitMs);
    return losesReplies && (kind === 'charge' || kind === 'refund') ? null : reply;
  }

  const controls = {
    habits,
    calls,
    ledger: books.ledger,
    billingKeys: books.billingKeys,
    /** What is left to refund of a charge. */
    balanceOf: books.balanceOf,
    /** As if the billing key had been deleted in the service's console. */
    killKey: books.killKey,
    /** Its entry is listed under an `orderId` that is not one of ours. */
    refundInConsole: async (chargeReference: string, amountKrw: number) =>
      books.refundInConsole(chargeReference, amountKrw, await now()),
    /** Every late charge arrives now. */
    async arrive(): Promise<void> {
      await Promise.all([...onTheWay].map((arrive) => arrive()));
    },
    /** Ends the calls that hang. Those that were not acted on lose their reply. */
    release(): void {
      for (const resume of hanging.splice(0)) resume();
    },
  };
  return { answer, controls };
}

export type AwkwardControls = ReturnType<typeof awkwardService>['controls'];
