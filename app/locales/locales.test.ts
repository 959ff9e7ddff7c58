import { REFUSALS } from '@gym-finder/core/contract/refusals';
import { TEXTS } from '../utils/text/i18n';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
const en = Object.fromEntries(flatten(TEXTS.en.translation));
const ko = Object.fromEntries(flatten(TEXTS.ko.translation));

test('both languages have the same keys', () => {
  expect(Object.keys(ko).sort()).toEqual(Object.keys(en).sort());
});

test('both languages fill in the same values', () => {
  const values = (texts) =>
    Object.keys(en).map((key) => [key, [...new Set(texts[key]?.match(/{{\w+}}/g))].sort()]);
  expect(values(ko)).toEqual(values(en));
});

test("every refusal is translated, and the English is the server's own", () => {
  for (const [code, [, message]] of Object.entries(REFUSALS)) {
    expect([code, en[`failure.${code}`]]).toEqual([code, message]);
  }
});

test('Korean has one name for the app and one word for a plan', () => {
  const others = /Gym Finder|짐 파인더|플랜|멤버십|회원권|요금제/;
  expect(Object.entries(ko).filter(([, text]) => others.test(text))).toEqual([]);
});
