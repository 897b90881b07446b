export type BackendProblem =
  | 'codeNotFound'
  | 'ownCode'
  | 'secretMismatch'
  | 'serviceUnreachable'
  | 'tooManyAttempts';

export class BackendError extends Error {
  constructor(readonly problem: BackendProblem) {
    super(problem);
  }
}

export function backendProblemOf(error: unknown): BackendProblem {
  return error instanceof BackendError ? error.problem : 'serviceUnreachable';
}
