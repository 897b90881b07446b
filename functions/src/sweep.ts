import type {
  CollectionReference,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {GrpcStatus} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {
  codePointers,
  codes,
  counters,
  db,
  FUNCTION_OPTIONS,
  sessions,
} from './project';

const PAGE_SIZE = 100;

export const sweep = onSchedule(
  {...FUNCTION_OPTIONS, schedule: 'every 60 minutes', timeoutSeconds: 540},
  async () => {
    await forEachExpired(sessions, deleteWithSignals);
    for (const collection of [codes, codePointers, counters]) {
      await forEachExpired(collection, deleteUnlessRenewed);
    }
  },
);

async function forEachExpired(
  collection: CollectionReference,
  remove: (expired: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const firstPage = collection
    .where('expiresAt', '<=', new Date())
    .limit(PAGE_SIZE);
  let page;
  do {
    page = await firstPage.get();
    await Promise.all(page.docs.map(remove));
  } while (page.size === PAGE_SIZE);
}

// Signals first: if the sweep is cut short, the next one still finds them.
async function deleteWithSignals({ref}: QueryDocumentSnapshot): Promise<void> {
  await db.recursiveDelete(ref.collection('signals'));
  await ref.delete();
}

async function deleteUnlessRenewed({
  ref,
  updateTime,
}: QueryDocumentSnapshot): Promise<void> {
  await ref.delete({lastUpdateTime: updateTime}).catch(error => {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
  });
}
