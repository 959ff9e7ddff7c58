import { expect, test } from 'vitest';
import { readSettings } from './settings';

test.each([
  [undefined, '10:00', '22:00'],
  ['00:00-24:00', '00:00', '24:00'],
  [' 9:30 ~ 18:00 ', '09:30', '18:00'],
])('the billing hours %j run from %s until %s', (BILLING_HOURS, from, until) => {
  expect(readSettings({ BILLING_HOURS }).BILLING_HOURS).toEqual({ from, until });
});

test.each([
  ['BILLING_HOURS', '10-22', 'must be two times'],
  ['BILLING_HOURS', '10:00', 'must be two times'],
  ['BILLING_HOURS', '10:00-24:01', 'must be two times'],
  ['BILLING_HOURS', '10:00-12:00-14:00', 'must be two times'],
  ['BILLING_HOURS', '22:00-06:00', 'must start before it ends'],
  ['BILLING_HOURS', '10:00-10:00', 'must start before it ends'],
  ['SELLER_NAME', 'Two\nlines', 'must be one line'],
  ['SELLER_NUMBER', '123-45-6789', 'must be 10 digits'],
  ['SUPPORT_PHONE', 'call us', 'must be a phone number'],
  ['SUPPORT_EMAIL', 'help@example.com\nBcc: other@example.com', 'must be an e-mail address'],
  ['TERMS_URL', 'javascript:alert(1)', 'must be a web address'],
  ['PRIVACY_URL', 'example.com/privacy', 'must be a web address'],
])('%s=%j is refused: it %s', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} ${message}`);
});
