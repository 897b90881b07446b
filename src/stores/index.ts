export * from './createStores';
export * from './StoresProvider';
export type {PairingCode} from './codeStore';
export {selectIsOffline} from './connectionStore';
export type {Draft, DraftProblem, TextProblem} from './draftStore';
export type {Notice} from './noticeStore';
export {type PairingProblem, selectSessionState} from './sessionStore';
export type {OpenSheet} from './sheetStore';
export {selectIsTransferring} from './transferStore';
