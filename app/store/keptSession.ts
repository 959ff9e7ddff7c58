import type { SignedIn } from '@gym-finder/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { secrets } from '../utils/device/secrets';
import { failureOf } from '../utils/failure';
import type { Http } from '../utils/http';

const SESSION_KEY = 'session';
/** The tokens of sessions that the member has left, but the server has not yet ended. */
const LEFT_KEY = 'left-sessions';
const MAX_LEFT = 20;

async function read<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await secrets.read(key)) ?? 'null') as Value | null;
}

let lastUpdate: Promise<string[]> = Promise.resolve([]);

/** One at a time, so that none undoes another. */
function updateLeft(change: (tokens: string[]) => string[]): Promise<string[]> {
  return (lastUpdate = lastUpdate.then(async () => {
    const before = (await read<string[]>(LEFT_KEY).catch(() => null)) ?? [];
    const tokens = change(before).slice(-MAX_LEFT);
    // If the keychain fails, the server is still told now.
    if (tokens.join() !== before.join())
      await secrets.write(LEFT_KEY, JSON.stringify(tokens)).catch(() => {});
    return tokens;
  }));
}

/** Ends this session, and those left earlier. Any that the server does not hear of wait for the next call. */
export async function endLeftSessions(http: Http, leftNow?: string): Promise<void> {
  for (const token of await updateLeft((left) => (leftNow ? [...left, leftNow] : left))) {
    const isOver = await http('POST', '/auth/sign-out', { token }).then(
      () => true,
      (error: unknown) => failureOf(error).status === 401,
    );
    if (isOver) await updateLeft((left) => left.filter((it) => it !== token));
  }
}

export function keepSession(member: SignedIn | null): Promise<void> {
  return member ? secrets.write(SESSION_KEY, JSON.stringify(member)) : secrets.erase(SESSION_KEY);
}

/** iOS's keychain outlives an uninstall, and the app's own storage does not. */
async function isNewInstall(): Promise<boolean> {
  return Platform.OS === 'ios' && (await AsyncStorage.getAllKeys()).length === 0;
}

async function sessionOfThisInstall(): Promise<SignedIn | null> {
  const [member, isNew] = await Promise.all([read<SignedIn>(SESSION_KEY), isNewInstall()]);
  if (!isNew) return member;
  if (member) {
    await updateLeft((left) => [...left, member.token]);
    await keepSession(null);
  }
  await AsyncStorage.setItem('installed', 'yes');
  return null;
}

/** An unreadable keychain counts as signed out. */
export function keptSession(): Promise<SignedIn | null> {
  return sessionOfThisInstall().catch(() => null);
}
