import { z } from 'zod';
import type { Business } from '@gym-finder/core/contract/service';
import { FIELDS } from '@gym-finder/core/rules/fields';
import { field } from '@gym-finder/core/contract/field';

const line = z
  .string()
  .trim()
  .regex(/^\P{Cc}{1,200}$/u, 'must be one line of up to 200 characters');
const businessNumber = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .refine((digits) => /^\d{10}$/.test(digits), 'must be 10 digits, such as 123-45-67890')
  .transform((digits) => digits.replace(/^(...)(..)/, '$1-$2-'));
const phone = z
  .string()
  .trim()
  .regex(/^\+?([ ().-]*\d){7,15}$/, 'must be a phone number, such as 02-123-4567');
const webPage = z.url({
  protocol: /^https?$/,
  error: 'must be a web address that starts with https:// or http://',
});

export const businessSettings = z
  .object({
    SELLER_NAME: line,
    SELLER_REPRESENTATIVE: line,
    SELLER_NUMBER: businessNumber,
    SELLER_MAIL_ORDER_NUMBER: line,
    SELLER_ADDRESS: line,
    SUPPORT_PHONE: phone,
    SUPPORT_EMAIL: field(FIELDS.email),
    TERMS_URL: webPage,
    PRIVACY_URL: webPage,
  })
  .partial();

export type BusinessSettings = z.infer<typeof businessSettings>;

export const SAMPLE_BUSINESS: Required<BusinessSettings> = {
  SELLER_NAME: 'Sample Seller',
  SELLER_REPRESENTATIVE: 'Sample Representative',
  SELLER_NUMBER: '000-00-00000',
  SELLER_MAIL_ORDER_NUMBER: '0000-Sample-0000',
  SELLER_ADDRESS: '1 Sample Street, Seoul',
  SUPPORT_PHONE: '02-000-0000',
  SUPPORT_EMAIL: 'sample-support@example.com',
  TERMS_URL: 'https://example.com/sample-terms',
  PRIVACY_URL: 'https://example.com/sample-privacy',
};

export function unsetBusinessSettings(settings: BusinessSettings): string[] {
  return businessSettings.keyof().options.filter((name) => settings[name] === undefined);
}

export function businessOf(settings: BusinessSettings): Business {
  return {
    seller: {
      name: settings.SELLER_NAME ?? null,
      representative: settings.SELLER_REPRESENTATIVE ?? null,
      number: settings.SELLER_NUMBER ?? null,
      mailOrderNumber: settings.SELLER_MAIL_ORDER_NUMBER ?? null,
      address: settings.SELLER_ADDRESS ?? null,
    },
    support: { phone: settings.SUPPORT_PHONE ?? null, email: settings.SUPPORT_EMAIL ?? null },
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
  };
}
