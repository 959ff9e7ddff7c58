import { expect, test } from 'vitest';
import { CompactMap } from './CompactMap';

test('it keeps the last value of every key as it grows, and knows no others', () => {
  const map = new CompactMap();
  const numbers = Array.from({ length: 10_000 }, (_, n) => n + 1);
  for (const n of numbers) map.set(`가 ${n}`, 1);
  for (const n of numbers) map.set(`가 ${n}`, n);
  expect(numbers.map((n) => map.get(`가 ${n}`))).toEqual(numbers);
  expect(numbers.filter((n) => map.get(`나 ${n}`) !== undefined)).toEqual([]);
});
