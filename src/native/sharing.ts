import Clipboard from '@react-native-clipboard/clipboard';
import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {Sharing} from '../services';
import {toFileUri} from '../utils';
import {nullIfCancelled} from './nullIfCancelled';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile({path, mimeType}) {
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async exportFile({path, name, mimeType}) {
    const results = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: name,
      mimeType,
      // Without this, iOS moves the file out of the received folder.
      copy: true,
    }).catch(nullIfCancelled);
    const writeError = results?.[0].error;
    if (writeError) {
      throw new Error(writeError);
    }
  },

  copyText: text => Clipboard.setString(text),
};
