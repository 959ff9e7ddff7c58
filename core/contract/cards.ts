import { z } from 'zod';
import { FIELDS } from '../rules/fields';
import { id } from './common';
import { field } from './field';

export const cardLabel = z.object({ brand: z.string(), last4: z.string() });
export const cardFace = cardLabel.extend({ expMonth: z.number().int(), expYear: z.number().int() });
export const card = cardFace.extend({
  id,
  profileId: id,
  isDefault: z.boolean(),
  expired: z.boolean(),
  /** The gateway has said that it can no longer be charged. Saving it again renews it. */
  unusable: z.boolean(),
});

export const cardField = z.enum(['cvc', 'passwordDigits', 'birthOrBusinessNumber']);

/** Read by its rule in `FIELDS` if the gateway asks for it, and dropped unread if not. */
const ifAsked = z.string().max(1024).optional().describe('Needed if GET /service lists it');

export const cardInput = z.object({
  number: field(FIELDS.cardNumber),
  expMonth: z.number().int().min(1).max(12),
  expYear: z.number().int().min(2000, 'must have four digits').max(2099),
  cvc: ifAsked,
  passwordDigits: ifAsked,
  birthOrBusinessNumber: ifAsked,
});

export type CardLabel = z.infer<typeof cardLabel>;
export type CardFace = z.infer<typeof cardFace>;
export type Card = z.infer<typeof card>;
export type CardField = z.infer<typeof cardField>;
export type CardInput = z.infer<typeof cardInput>;
