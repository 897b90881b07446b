import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
} from 'firebase-functions/https';
import type {z} from 'zod';

const ERROR_CODES = {
  codeNotFound: 'not-found',
  ownCode: 'failed-precondition',
  secretMismatch: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
} satisfies Record<string, FunctionsErrorCode>;

/** The app reads `problem`; the message is for developers. */
export function refusal(
  problem: keyof typeof ERROR_CODES,
  message: string,
): HttpsError {
  return new HttpsError(ERROR_CODES[problem], message, {problem});
}

export function parseData<Data>(
  request: CallableRequest,
  schema: z.ZodType<Data>,
): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    const fields = result.error.issues.map(
      issue => issue.path.join('.') || 'data',
    );
    throw new HttpsError('invalid-argument', `Invalid ${fields.join(', ')}`);
  }
  return result.data;
}

export function requireCallerId(request: CallableRequest): string {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'Sign in with issueToken first');
  }
  return request.auth.uid;
}
