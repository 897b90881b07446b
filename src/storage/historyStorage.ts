import {z} from 'zod';
import type {KeyValueStorage} from '../services';
import {
  FAILURE_REASONS,
  TRANSFER_STATES,
  type TransferRecord,
} from '../transfer';
import {parseJson} from '../utils';
import {FORMAT_VERSION} from './formatVersion';

const KEY_PREFIX = 'transfer:';
/** Small enough that taps are handled between two batches. */
const RECORDS_PER_READ = 200;

const storedRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  record: z.object({
    id: z.string(),
    direction: z.enum(['send', 'receive']),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    peerDisplayName: z.string(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    state: z.enum(TRANSFER_STATES),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
    sha256: z.string().nullable(),
    // One plain name, so that a damaged record cannot delete anything else.
    localFileUri: z
      .string()
      .regex(/^[^./][^/]*$/)
      .nullable(),
  }),
});

/** A record that cannot be read is skipped, and stays in storage. */
export async function loadRecords(
  storage: KeyValueStorage,
): Promise<TransferRecord[]> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
  const records: TransferRecord[] = [];
  for (let start = 0; start < keys.length; start += RECORDS_PER_READ) {
    const batch = await storage.getMany(
      keys.slice(start, start + RECORDS_PER_READ),
    );
    for (const text of Object.values(batch)) {
      const stored = storedRecordSchema.safeParse(parseJson(text ?? ''));
      if (stored.success) {
        records.push(stored.data.record);
      }
    }
  }
  return records;
}

export function saveRecord(
  storage: KeyValueStorage,
  record: TransferRecord,
): Promise<void> {
  const text = JSON.stringify({version: FORMAT_VERSION, record});
  return storage.setItem(KEY_PREFIX + record.id, text);
}

export function deleteRecord(
  storage: KeyValueStorage,
  id: string,
): Promise<void> {
  return storage.removeItem(KEY_PREFIX + id);
}
