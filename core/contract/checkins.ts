import { z } from 'zod';
import { addOnTerms, planTerms } from './catalog';
import { id, instant, pageQuery } from './common';
import { ENTRY_REJECTIONS, type EntryRejection } from './refusals';

const method = z.enum(['qr', 'code']);
const result = z.enum(['ok', 'rejected']);
const reasonCode = z.enum(Object.keys(ENTRY_REJECTIONS) as EntryRejection[]);

export const checkInRequest = z.object({
  code: z.string().min(1).max(64),
  method,
  centerId: id.optional(),
});

export const checkInResult = z.object({
  result,
  reason: z.string().optional(),
  reasonCode: reasonCode.optional(),
  centerName: z.string().nullable(),
  at: instant,
  /** With a success, for the desk. `addOns` are those that are good at this center. */
  admitted: z
    .object({ memberName: z.string().nullable(), plan: planTerms, addOns: z.array(addOnTerms) })
    .optional(),
});

export const checkIn = z.object({
  id,
  membershipId: id.nullable(),
  centerId: id.nullable(),
  centerName: z.string().nullable(),
  at: instant,
  method,
  result,
  reason: z.string().nullable(),
  reasonCode: reasonCode.nullable(),
});

export const checkInsQuery = pageQuery.extend({ membershipId: id.optional() });

export type CheckInRequest = z.infer<typeof checkInRequest>;
export type CheckInResult = z.infer<typeof checkInResult>;
export type CheckIn = z.infer<typeof checkIn>;
