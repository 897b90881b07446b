import {createNanoEvents} from 'nanoevents';
import {BackendError} from '../services';
import {resolvesWithin} from '../utils';

/** Long enough for a Cloud Function's cold start. */
export const SERVER_DEADLINE_MS = 15_000;

/** Firestore raises no error when it is unreachable, so the signs meet here. */
export class Reachability {
  readonly events = createNanoEvents<{lost(): void}>();

  /** Tells the listeners, and returns the error to throw. */
  reportLost(): BackendError {
    this.events.emit('lost');
    return new BackendError('serviceUnreachable');
  }

  /** Rejects if the server is late or refuses. */
  async expect(reply: Promise<unknown>): Promise<void> {
    const hasReplied = await resolvesWithin(reply, SERVER_DEADLINE_MS).catch(
      () => false,
    );
    if (!hasReplied) {
      throw this.reportLost();
    }
  }
}
