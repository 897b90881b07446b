import {createStore} from 'zustand/vanilla';
import type {Services, SharedFile} from '../services';
import {isTextMessage, receivedPath, type TransferRecord} from '../transfer';
import type {NoticeStore} from './noticeStore';

interface ReceivedFileState {
  /** Gives null unless the record's file is verified and still there. */
  findFile(record: TransferRecord): Promise<SharedFile | null>;
  /** Gives null for anything but a text message that can still be read. */
  readText(record: TransferRecord): Promise<string | null>;
  saveOrShare(record: TransferRecord): Promise<void>;
  exportFile(record: TransferRecord): Promise<void>;
  copyText(text: string): void;
  openLink(url: string): void;
}

export function createReceivedFileStore(
  {device, files, links, sharing}: Services,
  notices: NoticeStore,
) {
  const {show} = notices.getState();

  async function findFile({localFileUri: name, mimeType}: TransferRecord) {
    if (!name) {
      return null;
    }
    const path = receivedPath(files, name);
    const exists = await files.exists(path).catch(() => false);
    return exists ? {path, name, mimeType} : null;
  }

  async function handOver(
    record: TransferRecord,
    action: (file: SharedFile) => Promise<void>,
  ) {
    const file = await findFile(record);
    if (file) {
      await action(file).catch(() => show('shareFailed'));
    } else {
      show('fileMissing');
    }
  }

  return createStore<ReceivedFileState>(() => ({
    findFile,

    async readText(record) {
      const file = isTextMessage(record) ? await findFile(record) : null;
      return file && files.readText(file.path).catch(() => null);
    },

    saveOrShare: record =>
      handOver(
        record,
        device.platform === 'desktop' ? sharing.exportFile : sharing.shareFile,
      ),

    exportFile: record => handOver(record, sharing.exportFile),

    copyText(text) {
      sharing.copyText(text);
      show('copied');
    },

    openLink: url => links.open(url).catch(() => show('openFailed')),
  }));
}
