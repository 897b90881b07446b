export * from './code';
export * from './invite';
export * from './nearbyRecord';
export * from './Pairing';
export type {Lane} from './Lane';
export {type Peer, Session} from './Session';
