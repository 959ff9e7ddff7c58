import AsyncStorage from '@react-native-async-storage/async-storage';

/** A character takes at most three bytes, and Android cannot read back an entry over 2 MB. */
const PART_LENGTH = 500_000;
/** Under a browser's 5 million characters, so that a payment's key always finds room. */
export const MAX_SAVED_LENGTH = 4_700_000;
const INDEX_KEY = 'cache/index';

interface Entry {
  name: string;
  parts: number;
  length: number;
}

const partKeys = ({ name, parts }: Entry): string[] =>
  Array.from({ length: parts }, (_, part) => `cache/${name}/${part}`);

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of an emoji would not survive the trip to native storage.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Newest first. */
async function readIndex(): Promise<Entry[]> {
  return JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]') as Entry[];
}

async function remove(entries: Entry[]): Promise<void> {
  if (entries.length > 0) await AsyncStorage.multiRemove(entries.flatMap(partKeys));
}

/** Null if it was never saved, or if the app was closed while saving it. */
export async function readText(name: string): Promise<string | null> {
  const entry = (await readIndex()).find((it) => it.name === name);
  if (!entry) return null;
  const parts = await AsyncStorage.multiGet(partKeys(entry));
  const text = parts.map(([, part]) => part ?? '').join('');
  return text.length === entry.length ? text : null;
}

/** Makes room by dropping the oldest texts that no longer fit. Calls must not overlap. */
export async function saveText(name: string, text: string): Promise<void> {
  const parts = split(text);
  const entry = { name, parts: parts.length, length: text.length };
  const before = await readIndex();
  let room = MAX_SAVED_LENGTH;
  const kept = [entry, ...before.filter((it) => it.name !== name)].filter(({ length }) => {
    if (length > room) return false;
    room -= length;
    return true;
  });
  await remove(before.filter((it) => !kept.includes(it)));
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(kept));
  if (!kept.includes(entry)) return;
  await AsyncStorage.multiSet(partKeys(entry).map((key, part) => [key, parts[part] ?? ''])).catch(
    () => remove([entry]),
  );
}

export async function eraseTexts(matches: (name: string) => boolean): Promise<void> {
  const index = await readIndex();
  const erased = index.filter((it) => matches(it.name));
  if (erased.length === 0) return;
  await remove(erased);
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index.filter((it) => !erased.includes(it))));
}
