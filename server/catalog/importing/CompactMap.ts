import { hash } from 'node:crypto';

const KEY_WORDS = 3;
const SLOT_WORDS = KEY_WORDS + 1;
const MAX_LOAD = 0.75;

/**
 * A map from text to whole numbers other than 0. It keeps 96 bits of each key's digest in one typed
 * array, where a `Map` with the keys of the largest import would take hundreds of megabytes.
 */
export class CompactMap {
  private slots = new Int32Array(SLOT_WORDS * 1024);
  private size = 0;

  get(text: string): number | undefined {
    return this.slots[this.placeOf(keyOf(text)) + KEY_WORDS] || undefined;
  }

  set(text: string, value: number): void {
    if (this.size * SLOT_WORDS > this.slots.length * MAX_LOAD) this.grow();
    const key = keyOf(text);
    const place = this.placeOf(key);
    if (!this.slots[place + KEY_WORDS]) this.size++;
    this.slots.set([...key, value], place);
  }

  /** The slot that has this key, or else the first empty one from where it belongs. */
  private placeOf([first = 0, second, third]: Iterable<number>): number {
    const { slots } = this;
    for (let slot = first >>> 0; ; slot++) {
      const at = (slot * SLOT_WORDS) % slots.length;
      const isMatch = slots[at] === first && slots[at + 1] === second && slots[at + 2] === third;
      if (isMatch || !slots[at + KEY_WORDS]) return at;
    }
  }

  private grow(): void {
    const old = this.slots;
    this.slots = new Int32Array(old.length * 2);
    for (let at = 0; at < old.length; at += SLOT_WORDS) {
      const slot = old.subarray(at, at + SLOT_WORDS);
      if (slot[KEY_WORDS]) this.slots.set(slot, this.placeOf(slot));
    }
  }
}

function keyOf(text: string): number[] {
  const digest = hash('sha1', text, 'buffer');
  return [digest.readInt32BE(0), digest.readInt32BE(4), digest.readInt32BE(8)];
}
