import type {Picker, PickResult} from '../../../src/services';
import {newOutgoingPath} from '../../../src/transfer';
import type {BrowserFileStore} from './BrowserFileStore';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

export function createPicker(files: BrowserFileStore): Picker {
  async function pick(accept: string): Promise<PickResult> {
    const file = await chooseFile(accept);
    if (!file) {
      return {kind: 'cancelled'};
    }
    const path = newOutgoingPath(files, file.name);
    files.mountChosenFile(path, file);
    return {
      kind: 'picked',
      file: {path, name: file.name, mimeType: file.type || null},
    };
  }

  return {
    pickFile: () => pick(''),
    pickMedia: () => pick('image/*,video/*'),
    // The browser's chooser makes no copies.
    async clearLeftovers() {},
  };
}
