import { z } from 'zod';
import { cardField } from './cards';

/** Null where the operator has not set it. */
const setting = z.string().nullable();

export const business = z.object({
  seller: z.object({
    name: setting,
    representative: setting,
    /** The business registration number, as `000-00-00000`. */
    number: setting,
    mailOrderNumber: setting,
    address: setting,
  }),
  support: z.object({ phone: setting, email: setting }),
  termsUrl: setting,
  privacyUrl: setting,
});

export const service = business.extend({ cardFields: z.array(cardField) });

export type Business = z.infer<typeof business>;
export type Service = z.infer<typeof service>;
