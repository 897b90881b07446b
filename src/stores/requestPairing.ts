import type {Pairing, PairingTarget, SessionProblem} from '../pairing';
import {type BackendProblem, backendProblemOf} from '../services';
import type {Transfers} from '../transfer';
import type {ConnectionStore} from './connectionStore';
import type {NearbyStore} from './nearbyStore';

export type RequestProblem =
  | SessionProblem
  | Exclude<BackendProblem, 'secretMismatch'>
  | 'deviceGone'
  | 'localNetworkDenied'
  | 'transferRunning';

export interface RequestContext {
  pairing: Pairing;
  transfers: Transfers;
  connection: ConnectionStore;
  nearby: NearbyStore;
}

/** Makes one request, and names the most likely cause if it fails. */
export async function requestPairing(
  {pairing, transfers, connection, nearby}: RequestContext,
  target: PairingTarget,
  abort: AbortSignal,
): Promise<RequestProblem | null> {
  // A link that launched the app arrives before either of these is settled.
  if (!(await connection.getState().isOnline())) {
    return 'serviceUnreachable';
  }
  await nearby.getState().waitForPrompt();

  const problem = await pairing.request(target, abort).catch(backendProblemOf);
  const isGone = problem === 'codeNotFound' || problem === 'noAnswer';
  if (isGone && target.discoveredVia === 'nearby') {
    nearby.getState().drop(target.code);
    return 'deviceGone';
  }
  if (problem === 'unreachable' && nearby.getState().isDenied) {
    return 'localNetworkDenied';
  }
  if (problem === 'busy' && transfers.isBusy) {
    return 'transferRunning';
  }
  return problem === 'secretMismatch' ? 'serviceUnreachable' : problem;
}
