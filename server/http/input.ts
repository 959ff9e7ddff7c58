import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { invalidField } from './errors';

export const BODY_LIMIT_BYTES = 16 * 1024;

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
function unstorableField(value: unknown, path: string): string | undefined {
  if (typeof value === 'string') return /[\0\p{Cs}]/u.test(value) ? path : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, inner] of Object.entries(value)) {
    const field = unstorableField(inner, path ? `${path}.${key}` : key);
    if (field) return field;
  }
  return undefined;
}

function refusalOf(issue: z.core.$ZodIssue | undefined, part: string): Refusal {
  const field = issue?.path.join('.') || part;
  const fault = issue?.message ?? 'is not valid';
  if (fault.endsWith('received undefined')) return invalidField(field, 'is required');
  // The contract's own messages continue the field's name; Zod's stand alone.
  if (/^[a-z]/.test(fault)) return invalidField(field, fault);
  return new Refusal('invalid_request', { field, message: `${field}: ${fault}` });
}

const validator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (input: unknown) => {
    const parsed = schema.safeParse(input ?? {});
    if (!parsed.success) return { error: refusalOf(parsed.error.issues[0], httpPart) };
    const field = httpPart === 'headers' ? undefined : unstorableField(parsed.data, '');
    if (field) return { error: invalidField(field, 'holds a character that is not text') };
    return { value: parsed.data };
  };

/** Every body is read as JSON, whatever its type says, and an empty one as `{}`. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : void parseJson(request, body, done),
  );
  app.setValidatorCompiler(validator);
}
