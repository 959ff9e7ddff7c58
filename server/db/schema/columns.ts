import { bigint, customType } from 'drizzle-orm/pg-core';
import type { Instant } from '@gym-finder/core/contract/common';

/** A `timestamptz` that reads as an ISO 8601 string, the form that the rules and the API use. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Insertion order, for "newest first" and as a list's cursor. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
