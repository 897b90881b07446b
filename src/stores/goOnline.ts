import type {Pairing} from '../pairing';
import {backendProblemOf, type Services} from '../services';
import type {CodeStore} from './codeStore';
import type {ProfileStore} from './profileStore';

/** The steps after which this device can pair. Rejects if any one fails. */
export async function goOnline(
  {backend}: Services,
  {
    pairing,
    profile,
    code,
  }: {pairing: Pairing; profile: ProfileStore; code: CodeStore},
): Promise<void> {
  const signIn = () => backend.signIn(profile.getState().profile);
  try {
    await signIn();
  } catch (error) {
    if (backendProblemOf(error) !== 'secretMismatch') {
      throw error;
    }
    await profile.getState().replaceIdentity();
    await signIn();
  }
  // Listen before a code exists, so that no request for it can be missed.
  await backend.watchRequests(request => pairing.answer(request));
  pairing.session?.link.connect();
  await backend.saveCard(profile.getState().getCard());
  await code.getState().ensureCode();
}
