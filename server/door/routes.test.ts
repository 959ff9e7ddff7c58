import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Sandbox, startSandbox } from '../testing/sandbox';
import { doorPath } from './key';
import { rotateSecret } from './rotateSecret';

let box: Sandbox;
beforeAll(async () => void (box = await startSandbox()));
afterAll(() => box.close());

const addCenter = async (facts = {}) => box.addCenter((await box.addRegion()).id, facts);

test("the door page shows today's code, and asks for the next at midnight", async () => {
  const center = await addCenter({ name: '<b>Iron</b> & Co' });
  await box.setClock('2027-03-10T23:59:40+09:00');
  const { code } = await box.centerCode(center.id);
  const { body, headers } = await box.guest.get(doorPath(center));

  expect(body).toContain(`<strong>${code}</strong>`);
  expect(body).not.toContain('<b>');
  expect(body).not.toContain(center.qrSecret);
  expect(headers['cache-control']).toBe('no-store');
  expect(Number(/data-refresh-ms="(\d+)"/.exec(body)?.[1])).toBeLessThanOrEqual(20_000);

  await box.setClock('2027-03-11T00:00:00+09:00');
  const next = (await box.guest.get(doorPath(center))).body;
  expect(next).toContain((await box.centerCode(center.id)).code);
  expect(next).not.toContain(code);
});

test("no key, another center's key or a closed center shows no code", async () => {
  const [center, other, closed] = [
    await addCenter(),
    await addCenter(),
    await addCenter({ active: false }),
  ];
  const paths = [
    `/door/${center.id}`,
    doorPath(other).replace(other.id, center.id),
    doorPath(closed),
  ];
  for (const path of paths) {
    const { status, body } = await box.guest.get(path);
    expect([status, body.includes('<svg')]).toEqual([403, false]);
  }
});

test('rotating the secret voids the code and the door address', async () => {
  const center = await addCenter();
  const { code } = await box.centerCode(center.id);
  await rotateSecret(box.db, center.id);
  const rotated = (await box.services.catalog()).centers.get(center.id)!;

  expect((await box.centerCode(center.id)).code).not.toBe(code);
  expect((await box.guest.get(doorPath(center))).status).toBe(403);
  expect((await box.guest.get(doorPath(rotated))).status).toBe(200);
});
