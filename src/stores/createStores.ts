import {Pairing} from '../pairing';
import type {Services} from '../services';
import {loadProfile} from '../storage';
import {sweepLeftovers, Transfers} from '../transfer';
import {ignore} from '../utils';
import {createCameraStore} from './cameraStore';
import {createCodeStore} from './codeStore';
import {createConnectionStore} from './connectionStore';
import {createDraftStore} from './draftStore';
import {goOnline} from './goOnline';
import {createHistoryStore} from './historyStore';
import {createNearbyStore} from './nearbyStore';
import {createNoticeStore} from './noticeStore';
import {createProfileStore} from './profileStore';
import {createReceivedFileStore} from './receivedFileStore';
import {createSessionStore} from './sessionStore';
import {createSheetStore} from './sheetStore';
import {createTransferStore} from './transferStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Starts one device. It waits for the stored profile and for nothing else. */
export async function createStores(services: Services) {
  const {backend, crypto, files, foreground, picker, webRtc} = services;
  sweepLeftovers(files);
  picker.clearLeftovers();

  const notices = createNoticeStore();
  const profile = createProfileStore(
    services,
    await loadProfile(services),
    notices,
  );
  const transfers = new Transfers(services);
  const pairing: Pairing = new Pairing({
    backend,
    crypto,
    webRtc,
    getCard: profile.getState().getCard,
    getDeviceId: () => profile.getState().profile.deviceId,
    getSubnet: () => connection.getState().subnet,
    isTransferring: () => transfers.isBusy,
  });

  const code = createCodeStore(services, {pairing, profile, notices});
  const connection = createConnectionStore(services, () =>
    goOnline(services, {pairing, profile, code}),
  );
  const nearby = createNearbyStore(services, {profile, code});
  const transfer = createTransferStore(services, {transfers, notices});

  pairing.events.on('paired', session => transfers.attach(session));
  foreground.subscribe(isActive => {
    if (isActive) {
      pairing.session?.link.connect();
    }
  });
  profile.subscribe((state, previous) => {
    if (state.profile.displayName !== previous.profile.displayName) {
      pairing.session?.announceName(state.profile.displayName);
      // Going online saves the card too.
      backend.saveCard(state.getCard()).catch(ignore);
    }
  });

  return {
    camera: createCameraStore(services),
    code,
    connection,
    draft: createDraftStore(services, {pairing, transfers, transfer}),
    history: createHistoryStore(services, {transfers, notices}),
    nearby,
    notices,
    profile,
    receivedFile: createReceivedFileStore(services, notices),
    session: createSessionStore({
      pairing,
      transfers,
      connection,
      nearby,
      notices,
    }),
    sheet: createSheetStore(pairing, transfers),
    transfer,
  };
}
