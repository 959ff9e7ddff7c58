import { Refusal, type RefusalDetails } from '@gym-finder/core/contract/refusals';

/** Why a request gave no result: the server's refusal, or one of the app's own codes. */
export interface Failure extends RefusalDetails {
  code: string;
  message: string;
  /** Set only when our server itself refused. */
  status?: number;
}

export class RequestFailed extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** Reads whatever a request threw, or a query or mutation holds as its error. */
export function failureOf(error: unknown): Failure {
  if (error instanceof RequestFailed) return error.failure;
  if (error instanceof Refusal) return { ...error.body, status: error.status };
  if (isFailure(error)) return error;
  return { code: 'internal_error', message: String(error) };
}

/** Whether a write went unanswered, and so may have been done. */
export function isUnconfirmed(error: unknown): boolean {
  return failureOf(error).code === 'unconfirmed';
}

export function isFailure(value: unknown): value is Failure {
  const { code, message } = (value ?? {}) as Partial<Failure>;
  return typeof code === 'string' && typeof message === 'string';
}
