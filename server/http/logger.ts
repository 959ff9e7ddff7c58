import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

const MAX_CAUSES = 5;

/** Mail servers, gateways and parsers quote what they were given in their messages. */
function withoutPersonalData(message: string): string {
  return message
    .slice(0, 1000)
    .replace(/[^\s<>"]+@[^\s<>"]+/g, '[address]')
    .replace(/(?<![\w-])\+?\d(?:[ -]?\d){8,18}(?![\w-])/g, '[number]');
}

function messageOf(error: Error & { code?: unknown }): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, 300)}`;
  // SQLSTATE class 22 is for bad values, and PostgreSQL quotes them, as does JSON.parse.
  const quotesInput = String(error.code).startsWith('22') || error instanceof SyntaxError;
  return withoutPersonalData(quotesInput ? error.message.replace(/".*"/s, '"…"') : error.message);
}

/** Only these fields: errors also carry query parameters, failing rows and rejected addresses. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause, code } = error as NodeJS.ErrnoException;
  return {
    type: name,
    code,
    message: messageOf(error),
    stack: stack
      .replace(message, '')
      .match(/(?<=^ {4}at ).+/gm)
      ?.join('\n'),
    cause:
      cause === undefined || depth === MAX_CAUSES ? undefined : describeError(cause, depth + 1),
  };
}

/** JSON lines that hold no request body, URL, token, query parameter or personal data. */
export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: describeError,
        error: describeError,
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
      },
      hooks: {
        logMethod(given, write) {
          // Given no message, pino would copy the error's own, uncleaned.
          const isBare = given.length === 1 && typeof given[0] === 'object';
          write.apply(this, isBare ? [given[0], ''] : given);
        },
      },
    },
    destination,
  );
}
