export * from './DeleteFileSheet';
export * from './HistoryList';
export * from './RecordSheet';
