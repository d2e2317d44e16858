/** An expected failure. `message` reaches the client or the log, so it holds no token or code. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

export class InvalidInputError extends ApiError {
  constructor(message: string) {
    super(400, message);
  }
}

export class InvalidCredentialError extends ApiError {
  constructor(message: string, options?: ErrorOptions) {
    super(403, message, options);
  }
}

export class PaymentPendingError extends ApiError {
  constructor() {
    super(409, 'The marketplace has not captured the payment yet');
  }
}

export class RateLimitError extends ApiError {
  readonly headers: Record<string, string>;

  constructor(retryAfterSec: number) {
    super(429, 'Too many invalid credentials');
    this.headers = { 'retry-after': String(retryAfterSec) };
  }
}

export class UnavailableError extends ApiError {
  constructor(message: string, options?: ErrorOptions) {
    super(503, message, options);
  }
}

/** Node reports a refused connection to a dual-stack host as an `AggregateError` without text. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
