import {createStore} from 'zustand/vanilla';
import type {Services} from '../services';
import {deleteRecord, loadRecords, saveRecord} from '../storage';
import {
  comparableName,
  hasEnded,
  receivedPath,
  type TransferRecord,
  type Transfers,
} from '../transfer';
import {createQueue} from '../utils';
import type {NoticeStore} from './noticeStore';

interface HistoryState {
  status: 'loading' | 'ready' | 'unreadable';
  /** Newest first. */
  records: TransferRecord[];
  load(): Promise<void>;
  deleteRecord(id: string): Promise<void>;
  deleteRecordAndFile(id: string): Promise<void>;
}

export function createHistoryStore(
  {files, storage}: Pick<Services, 'files' | 'storage'>,
  {transfers, notices}: {transfers: Transfers; notices: NoticeStore},
) {
  // One change at a time, and none before the stored records are in.
  const enqueue = createQueue();

  const store = createStore<HistoryState>(set => ({
    status: 'loading',
    records: [],
    load: () => enqueue(load).catch(() => set({status: 'unreadable'})),
    deleteRecord: id => remove(id, {withFile: false}),
    deleteRecordAndFile: id => remove(id, {withFile: true}),
  }));

  async function load(): Promise<void> {
    // There are some only if an earlier load failed.
    const fromThisLaunch = new Set(store.getState().records.map(({id}) => id));
    const records = (await loadRecords(storage)).sort(newestFirst);
    store.setState({records});
    for (const record of records) {
      if (fromThisLaunch.has(record.id)) {
        await releaseName(record);
      } else if (!hasEnded(record.state)) {
        const endedAt = new Date().toISOString();
        await save({
          ...record,
          state: 'failed',
          failureReason: 'interrupted',
          endedAt,
        });
      }
    }
    store.setState({status: 'ready'});
  }

  async function save(record: TransferRecord): Promise<void> {
    const others = store.getState().records.filter(({id}) => id !== record.id);
    store.setState({records: [record, ...others].sort(newestFirst)});
    await saveRecord(storage, record).catch(() =>
      notices.getState().show('saveFailed'),
    );
  }

  /** A name is reused only after its old file has gone, so old rows lose it. */
  async function releaseName({
    id,
    localFileUri,
  }: TransferRecord): Promise<void> {
    if (!localFileUri) {
      return;
    }
    const reused = comparableName(localFileUri);
    for (const other of store.getState().records) {
      if (
        other.id !== id &&
        comparableName(other.localFileUri ?? '') === reused
      ) {
        await save({...other, localFileUri: null});
      }
    }
  }

  function remove(id: string, {withFile}: {withFile: boolean}): Promise<void> {
    return enqueue(async () => {
      const {records} = store.getState();
      const record = records.find(candidate => candidate.id === id);
      if (!record || !hasEnded(record.state)) {
        return;
      }
      if (withFile && record.localFileUri) {
        await files.delete(receivedPath(files, record.localFileUri));
      }
      await deleteRecord(storage, id);
      store.setState({records: records.filter(other => other !== record)});
    }).catch(() => notices.getState().show('deleteFailed'));
  }

  transfers.events.on('stateChange', ({record}) =>
    enqueue(async () => {
      await releaseName(record);
      await save(record);
    }),
  );
  store.getState().load();

  return store;
}

// ISO times in UTC sort as plain text.
function newestFirst(a: TransferRecord, b: TransferRecord): number {
  if (a.startedAt === b.startedAt) {
    return 0;
  }
  return a.startedAt < b.startedAt ? 1 : -1;
}
