import type { Language } from '@gym-finder/core/contract/common';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
import { ENGLISH } from './english';
import { KOREAN } from './korean';
import type { Letters, Mailed, Of } from './letter';

const LETTERS: Record<Language, Letters> = { en: ENGLISH, ko: KOREAN };

/** Plain text only, so that a center's or an add-on's name can never become markup. */
export function writeNotice<Kind extends Mailed>(
  facts: NoticeFacts,
  language: Language,
): { subject: string; text: string } {
  const write = LETTERS[language][facts.happening.kind as Kind];
  const { subject, lines } = write(facts.happening as Of<Kind>, facts);
  return { subject, text: lines.filter((line) => typeof line === 'string').join('\n') };
}
