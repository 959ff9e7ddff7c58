import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Me, Profile } from '@gym-finder/core/contract/accounts';
import type { Language } from '@gym-finder/core/contract/common';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import type { Database } from '../db/open';
import { profiles } from '../db/schema/accounts';
import type { Services } from '../services';

export type ProfileRow = typeof profiles.$inferSelect;

/** Writes go through this, so that none can put personal data back after an erasure. */
export function isMember(profileId: string): SQL | undefined {
  return and(eq(profiles.id, profileId), isNull(profiles.deletionRequestedAt));
}

export function hasEmail(email: string): SQL | undefined {
  return and(eq(profiles.email, email), isNull(profiles.deletionRequestedAt));
}

/** A deletion may have ended the session since its request began. */
export function toProfile(row: ProfileRow | undefined): Profile {
  if (!row?.email) throw new Refusal('session_required');
  const { passwordHash, partingEmail, erased, ...shown } = row;
  return { ...shown, email: row.email };
}

export async function readProfile(db: Database, profileId: string): Promise<Profile> {
  const [row] = await db.select().from(profiles).where(isMember(profileId));
  return toProfile(row);
}

export async function memberWithEmail(
  db: Database,
  email: string,
): Promise<ProfileRow | undefined> {
  const [row] = await db.select().from(profiles).where(hasEmail(email));
  return row;
}

export async function readMe({ db, clock }: Services, profileId: string): Promise<Me> {
  const [profile, now] = await Promise.all([readProfile(db, profileId), clock.now()]);
  return { profile, today: seoulDay(now) };
}

export async function setLanguage(
  services: Services,
  profileId: string,
  language: Language,
): Promise<Me> {
  await services.db.update(profiles).set({ language }).where(isMember(profileId));
  return readMe(services, profileId);
}
