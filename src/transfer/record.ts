export const TRANSFER_STATES = [
  'offered',
  'accepted',
  'transferring',
  'verifying',
  'completed',
  'failed',
  'cancelled',
  'declined',
] as const;

/** These codes are stored and sent to the peer, so never rename one. */
export const FAILURE_REASONS = [
  'busy',
  'emptyFile',
  'folderUnwritable',
  'integrity',
  'interrupted',
  'leftForeground',
  'noResponse',
  'noSpace',
  'protocolError',
  'readFailed',
  'stalled',
  'tooLarge',
  'unreachable',
] as const;

export type TransferState = (typeof TRANSFER_STATES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];

export interface FileDetails {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileOffer extends FileDetails {
  sha256: string;
}

export interface TransferRecord extends FileDetails {
  id: string;
  direction: 'send' | 'receive';
  peerDisplayName: string;
  startedAt: string;
  endedAt: string | null;
  state: TransferState;
  failureReason: FailureReason | null;
  sha256: string | null;
  /** Relative to the received folder, which iOS moves on update. */
  localFileUri: string | null;
}
