import type {FileStore, SharedFile, Sharing} from '../../../src/services';

/** A shared file is downloaded, and shared text goes to the clipboard. */
export function createSharing(files: FileStore): Sharing {
  async function download({path, name}: SharedFile) {
    const href = files.uriOf(path);
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
  }
  const copyText = (text: string) => navigator.clipboard.writeText(text);

  return {
    shareFile: download,
    exportFile: download,
    shareText: copyText,
    copyText,
  };
}
