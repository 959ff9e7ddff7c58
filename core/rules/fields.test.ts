import { expect, it } from 'vitest';
import { FIELDS, isOfAge } from './fields';

it.each([
  ['email', '  Sample@Example.COM ', 'sample@example.com'],
  ['email', 'a@example.com\r\nBcc: b@example.com', null],
  ['email', 'a@example.com, b@example.com', null],
  ['email', 'sample@example', null],
  ['password', '1234567', null],
  ['password', ' 234567 ', ' 234567 '],
  ['password', 'x'.repeat(129), null],
  ['phone', '010-1234-5678', '01012345678'],
  ['phone', '+82 10 1234 5678', '01012345678'],
  ['phone', '+82 (0)10-1234-5678', '01012345678'],
  ['phone', '０１０ １２３４ ５６７８', '01012345678'],
  ['phone', '010-123-4567', null],
  ['phone', '02-123-4567', null],
  ['birthDate', '19900517', '1990-05-17'],
  ['birthDate', '1990. 5. 17.', '1990-05-17'],
  ['birthDate', '1990년 5월 17일', '1990-05-17'],
  ['birthDate', '1990/05/17', '1990-05-17'],
  ['birthDate', '05/06/1990', null],
  ['birthDate', '900517', null],
  ['birthDate', '1990-02-30', null],
  ['legalName', '  Sample   Member ', 'Sample Member'],
  ['legalName', '   ', null],
  ['oneTimeCode', '123 456', '123456'],
  ['cardNumber', '4242-4242 4242-4242', '4242424242424242'],
  ['cardNumber', '4242424242424241', null],
  ['cvc', '12', null],
  ['passwordDigits', ' ０７', '07'],
  ['passwordDigits', '1234', null],
  ['birthOrBusinessNumber', '900517', '900517'],
  ['birthOrBusinessNumber', '000229', '000229'],
  ['birthOrBusinessNumber', '90.5.17', '900517'],
  ['birthOrBusinessNumber', '19900517', '900517'],
  ['birthOrBusinessNumber', '1990-05-17', '900517'],
  ['birthOrBusinessNumber', '1990년 5월 17일', '900517'],
  ['birthOrBusinessNumber', '901317', null],
  ['birthOrBusinessNumber', '900517-1234567', null],
  ['birthOrBusinessNumber', '123-45-67890', '1234567890'],
  ['birthOrBusinessNumber', '123-45-6789', null],
])('reads the %s %j as %j', (field, typed, clean) => {
  expect(FIELDS[field].read(typed)).toBe(clean);
});

it('admits a member from their 14th birthday', () => {
  expect(isOfAge('2013-01-06', '2027-01-05')).toBe(false);
  expect(isOfAge('2013-01-06', '2027-01-06')).toBe(true);
  expect(isOfAge('2012-02-29', '2026-02-28')).toBe(false);
  expect(isOfAge('2012-02-29', '2026-03-01')).toBe(true);
});
