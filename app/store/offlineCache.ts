import type { Center } from '@gym-finder/core/contract/catalog';
import type { List } from '@gym-finder/core/contract/common';
import type { Membership, MembershipDetail } from '@gym-finder/core/contract/memberships';
import { packCenters, unpackCenters } from '../utils/device/packedCenters';
import { eraseTexts, readText, saveText } from '../utils/device/savedText';
import { failureOf } from '../utils/failure';
import type { Http } from '../utils/http';
import type { Connection } from './connection';
import { readAddOns, readMemberships, readRegions } from './savedFormats';
import type { AppStore } from './store';

type Query = NonNullable<Parameters<Http>[2]>['query'];

/** How the replies to one request are kept. */
interface Keeper {
  save(reply: unknown): Promise<void>;
  /** Undefined if there is nothing to show. */
  load(): Promise<unknown>;
  /** Whether it may stand in for a call that failed although the server is answering. */
  showsOnline: boolean;
}

const PLAIN_LISTS: Record<string, (text: string) => object[]> = {
  '/regions': readRegions,
  '/plans': JSON.parse,
  '/add-ons': readAddOns,
};
const MEMBERSHIPS_PATH = /^\/memberships(?:\/([^/]+))?$/;
const MEMBER_PREFIX = 'member/';
const MAX_SAVED_MEMBERSHIPS = 200;

let lastJob: Promise<unknown> = Promise.resolve();

/** One at a time, so that no late save follows an erasure. Broken storage is an empty cache. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result | undefined> {
  const result = lastJob.then(job).catch(() => undefined);
  lastJob = result;
  return result;
}

function listKeeper<Item>(
  name: string,
  pack: (items: Item[]) => string,
  unpack: (text: string) => Item[],
): Keeper {
  return {
    showsOnline: true,
    save: (reply) => saveText(name, pack((reply as List<Item>).items)),
    async load() {
      const text = await readText(name);
      return text === null ? undefined : { items: unpack(text), nextCursor: null };
    },
  };
}

/** Every list and detail feeds one set of memberships, so that offline they all agree. */
function membershipKeeper(memberId: string, id: string | undefined, query: Query = {}): Keeper {
  const name = MEMBER_PREFIX + memberId;
  const known = async (): Promise<MembershipDetail[] | null> => {
    const text = await readText(name);
    return text === null ? null : readMemberships(text);
  };
  return {
    // An old status must not pass for today's.
    showsOnline: false,
    async save(reply) {
      const byId = new Map((await known())?.map((it) => [it.id, it]));
      for (const seen of id ? [reply as Membership] : (reply as List<Membership>).items) {
        byId.set(seen.id, { timeline: timelineIfUnchanged(byId.get(seen.id), seen), ...seen });
      }
      const newest = [...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
      await saveText(name, JSON.stringify(newest.slice(0, MAX_SAVED_MEMBERSHIPS)));
    },
    async load() {
      const saved = await known();
      if (!saved || query.cursor) return undefined;
      return id ? saved.find((it) => it.id === id) : { items: saved, nextCursor: null };
    },
  };
}

/** A list carries no timelines, and a saved one may contradict a membership that has moved on. */
function timelineIfUnchanged(
  saved: MembershipDetail | undefined,
  seen: Membership,
): MembershipDetail['timeline'] {
  return saved && JSON.stringify({ ...saved, ...seen }) === JSON.stringify(saved)
    ? saved.timeline
    : [];
}

function keeperFor(path: string, query: Query, memberId: string | undefined): Keeper | undefined {
  const name = ['catalog' + path, ...Object.values(query ?? {})].join('/');
  if (path === '/centers') return listKeeper<Center>(name, packCenters, unpackCenters);
  if (PLAIN_LISTS[path]) return listKeeper(name, JSON.stringify, PLAIN_LISTS[path]);
  const match = MEMBERSHIPS_PATH.exec(path);
  return match && memberId ? membershipKeeper(memberId, match[1], query) : undefined;
}

/**
 * Saves the catalogue and the member's memberships as they arrive, and gives them at once whenever
 * the server is not answering. When it answers again, all that is on screen is fetched anew.
 */
export function withOfflineCache(
  http: Http,
  connection: Omit<Connection, 'http'>,
  memberId: () => string | undefined,
): Http {
  return async <Reply>(...request: Parameters<Http>): Promise<Reply> => {
    const [method, path, call] = request;
    const asker = memberId();
    const keeper = method === 'GET' && keeperFor(path, call?.query, asker);
    if (!keeper) return http<Reply>(...request);

    const saved = async (evenOnline = false): Promise<Reply | undefined> => {
      const reply = (await inTurn(keeper.load)) as Reply | undefined;
      // Either may have changed while it was read.
      const isWanted = asker === memberId() && (evenOnline || !connection.isAnswering());
      return isWanted ? reply : undefined;
    };
    const fetched = async (): Promise<Reply> => {
      try {
        const reply = await http<Reply>(...request);
        // After the screen has drawn it, and never for a member who has left meanwhile.
        setTimeout(() => void inTurn(async () => asker === memberId() && keeper.save(reply)));
        return reply;
      } catch (error) {
        if (failureOf(error).status !== undefined) throw error;
        if (!keeper.showsOnline) await connection.check();
        return (await saved(keeper.showsOnline)) ?? Promise.reject(error);
      }
    };

    const atOnce = !connection.isAnswering() && (await saved());
    if (atOnce) return atOnce;
    return new Promise((resolve, reject) => {
      const stop = connection.onOffline(() => void saved().then((it) => it && resolve(it)));
      void fetched().then(resolve, reject).finally(stop);
    });
  };
}

/** Keeps the device free of every member's data but the signed-in one's, from launch on. */
export async function startOfflineCache(store: AppStore): Promise<void> {
  const memberId = (): string | undefined => store.getState().session.member?.profile.id;
  let owner = memberId();
  const eraseOthers = (): Promise<unknown> => {
    const own = MEMBER_PREFIX + owner;
    return inTurn(() => eraseTexts((name) => name.startsWith(MEMBER_PREFIX) && name !== own));
  };
  store.subscribe(() => {
    if (memberId() === owner) return;
    owner = memberId();
    void eraseOthers();
  });
  await eraseOthers();
}
