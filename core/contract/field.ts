import { z } from 'zod';
import type { FieldRule } from '../rules/fields';

/** The request schema for a rule that the app's forms check too. */
export function field(rule: FieldRule): z.ZodType<string, string> {
  return z
    .string()
    .max(1024)
    .transform((typed, context) => {
      const value = rule.read(typed);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: rule.expects });
      return z.NEVER;
    });
}
