import type { Center } from '@gym-finder/core/contract/catalog';

/** No name or address holds it, since PostgreSQL's text cannot. */
const BETWEEN_CENTERS = '\0';
const LAST_HANGUL_LETTER = /(?<=.)[\u1100-\u11ff]$/;

/** Hangul is spelled out letter by letter, so that 강ㄴ and 강나 already find 강남. */
const folded = (text: string): string => text.normalize('NFKD').toLowerCase();

/** Finds the centers whose name and address hold every word typed, whatever the case and spacing. */
export function textSearchOver(centers: Center[]): (typed: string) => Center[] {
  // As one text, since Hermes leaves JavaScript for each call of `normalize`.
  const all = centers.map(({ name, address }) => `${name}|${address}`).join(BETWEEN_CENTERS);
  const texts = folded(all).replace(/\s/g, '').split(BETWEEN_CENTERS);
  const find = (query: string): Center[] => {
    const words = query.split(/\s+/);
    return centers.filter((_, place) => words.every((word) => texts[place]?.includes(word)));
  };
  return (typed) => {
    const query = folded(typed).trim();
    if (!query) return centers;
    const found = find(query);
    if (found.length > 0 || !LAST_HANGUL_LETTER.test(query)) return found;
    // On the way to 헬스 a keyboard shows 헰: the last letter may belong to the next syllable.
    return find(query.slice(0, -1));
  };
}
