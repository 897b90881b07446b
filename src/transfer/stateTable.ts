import type {FailureReason, TransferState} from './record';

export type TransferEvent =
  | 'accept'
  | 'decline'
  | 'bytesMoved'
  | 'allWritten'
  | 'verified'
  | 'cancel'
  | 'fail';

/** The event is early, late or repeated, and changes nothing. */
const IGNORED = null;

type Row = Record<TransferEvent, TransferState | typeof IGNORED>;

const ENDED: Row = {
  accept: IGNORED,
  decline: IGNORED,
  bytesMoved: IGNORED,
  allWritten: IGNORED,
  verified: IGNORED,
  cancel: IGNORED,
  fail: IGNORED,
};

const TABLE: Record<TransferState, Row> = {
  offered: {
    accept: 'accepted',
    decline: 'declined',
    bytesMoved: IGNORED,
    allWritten: IGNORED,
    verified: IGNORED,
    cancel: 'cancelled',
    fail: 'failed',
  },
  accepted: {
    accept: IGNORED,
    decline: IGNORED,
    bytesMoved: 'transferring',
    allWritten: IGNORED,
    verified: IGNORED,
    cancel: 'cancelled',
    fail: 'failed',
  },
  transferring: {
    accept: IGNORED,
    decline: IGNORED,
    bytesMoved: IGNORED,
    allWritten: 'verifying',
    verified: IGNORED,
    cancel: 'cancelled',
    fail: 'failed',
  },
  verifying: {
    accept: IGNORED,
    decline: IGNORED,
    bytesMoved: IGNORED,
    allWritten: IGNORED,
    verified: 'completed',
    cancel: 'cancelled',
    fail: 'failed',
  },
  completed: ENDED,
  failed: ENDED,
  cancelled: ENDED,
  declined: ENDED,
};

export interface TimeLimit {
  ms: number;
  reason: FailureReason;
}

const NO_PROGRESS: TimeLimit = {ms: 30_000, reason: 'stalled'};

/** How long each running state may last without progress. */
export const TIME_LIMITS: Partial<Record<TransferState, TimeLimit>> = {
  offered: {ms: 60_000, reason: 'noResponse'},
  accepted: NO_PROGRESS,
  transferring: NO_PROGRESS,
  verifying: NO_PROGRESS,
};

export const ABSENCE_LIMIT: TimeLimit = {ms: 30_000, reason: 'leftForeground'};

export function nextState(
  state: TransferState,
  event: TransferEvent,
): TransferState | null {
  return TABLE[state][event];
}

export function hasEnded(state: TransferState): boolean {
  return TABLE[state] === ENDED;
}
