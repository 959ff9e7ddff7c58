import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import { isPassword } from './passwords';

test('a flood of passwords is refused past a bounded queue, which then recovers', async () => {
  // The cheapest hash that Argon2 allows, so that the queue drains quickly.
  const cheap = await hash('a password', { memoryCost: 8, timeCost: 1 });
  const flood = Array.from({ length: 500 }, () => isPassword('a password', cheap));
  const outcomes = await Promise.all(flood.map((check) => check.catch(({ status }) => status)));
  expect(outcomes.filter((outcome) => outcome === 429).length).toBeGreaterThan(290);
  expect(outcomes.slice(0, 200)).toEqual(Array(200).fill(true));
  expect(await isPassword('a password', cheap)).toBe(true);
});
