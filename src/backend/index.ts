export * from './firebaseBackend';
export * from './firebaseClients';
export * from './settings';
