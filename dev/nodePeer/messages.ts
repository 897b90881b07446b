import type {Peer} from '../../src/pairing';
import type {TransferRecord} from '../../src/transfer';

export type PeerCommand =
  | {type: 'signal'; signal: unknown}
  | {type: 'send'; path: string};

export type PeerReport =
  | {type: 'signal'; signal: unknown}
  | {
      type: 'link';
      peer: Peer | null;
      laneCount: number;
      checkNumber: string | null;
    }
  | {type: 'accepted'}
  | {type: 'progress'; writtenBytes: number}
  | {type: 'ended'; record: TransferRecord; peakGrowthBytes: number};
