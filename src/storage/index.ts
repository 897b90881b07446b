export * from './historyStorage';
export * from './profileStorage';
