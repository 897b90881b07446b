import {useEffect, useState} from 'react';
import {useReceivedFileStore} from '../../stores';
import type {TransferRecord} from '../../transfer';

function useLookup<T>(
  record: TransferRecord,
  lookUp: (record: TransferRecord) => Promise<T | null>,
): T | null {
  const [found, setFound] = useState<{
    record: TransferRecord;
    value: T | null;
  }>();
  useEffect(() => {
    lookUp(record).then(value => setFound({record, value}));
  }, [record, lookUp]);
  return found?.record === record ? found.value : null;
}

/** Null until the file is known to exist. */
export function useReceivedFile(record: TransferRecord) {
  const findFile = useReceivedFileStore(state => state.findFile);
  return useLookup(record, findFile);
}

export function useReceivedText(record: TransferRecord) {
  const readText = useReceivedFileStore(state => state.readText);
  return useLookup(record, readText);
}
