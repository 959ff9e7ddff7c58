import type { Center } from '@gym-finder/core/contract/catalog';
import type { List } from '@gym-finder/core/contract/common';
import type { Membership, MembershipDetail } from '@gym-finder/core/contract/memberships';
import NetInfo from '@react-native-community/netinfo';
import { packCenters, unpackCenters } from '../utils/device/packedCenters';
import { eraseTexts, readText, saveText } from '../utils/device/savedText';
import { failureOf } from '../utils/failure';
import type { Http } from '../utils/http';
import type { AppStore } from './store';

type Query = NonNullable<Parameters<Http>[2]>['query'];

/** How the replies to one request are kept. */
interface Keeper {
  save(reply: unknown): Promise<void>;
  /** Undefined if there is nothing to show. */
  load(): Promise<unknown>;
}

const PLAIN_LISTS = ['/regions', '/plans', '/add-ons'];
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
  const known = async (): Promise<MembershipDetail[] | null> =>
    JSON.parse((await readText(name)) ?? 'null') as MembershipDetail[] | null;
  return {
    async save(reply) {
      const byId = new Map((await known())?.map((it) => [it.id, it]));
      for (const seen of id ? [reply as Membership] : (reply as List<Membership>).items) {
        byId.set(seen.id, { timeline: timelineIfUnchanged(byId.get(seen.id), seen), ...seen });
      }
      const newest = [...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
      await saveText(name, JSON.stringify(newest.slice(0, MAX_SAVED_MEMBERSHIPS)));
    },
    async load() {
      // An old status is shown only under the banner that says it is a saved one.
      if ((await NetInfo.fetch()).isConnected !== false) return undefined;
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
  if (PLAIN_LISTS.includes(path)) return listKeeper(name, JSON.stringify, JSON.parse);
  const match = MEMBERSHIPS_PATH.exec(path);
  return match && memberId ? membershipKeeper(memberId, match[1], query) : undefined;
}

/** Saves the catalogue and the member's memberships as they arrive, for when the server cannot. */
export function withOfflineCache(http: Http, memberId: () => string | undefined): Http {
  return async <Reply>(...request: Parameters<Http>): Promise<Reply> => {
    const [method, path, call] = request;
    const asker = memberId();
    const keeper = method === 'GET' && keeperFor(path, call?.query, asker);
    if (!keeper) return http<Reply>(...request);
    try {
      const reply = await http<Reply>(...request);
      // After the screen has drawn it, and never for a member who has left meanwhile.
      setTimeout(() => void inTurn(async () => asker === memberId() && keeper.save(reply)));
      return reply;
    } catch (error) {
      const saved = failureOf(error).status === undefined && (await inTurn(keeper.load));
      if (!saved || asker !== memberId()) throw error;
      return saved as Reply;
    }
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
