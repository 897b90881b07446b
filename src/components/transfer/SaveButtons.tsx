import React from 'react';
import {useTranslation} from 'react-i18next';
import {useReceivedFileStore, useServices} from '../../stores';
import type {TransferRecord} from '../../transfer';
import {Button} from '../controls';
import {FolderIcon, ShareIcon} from '../icons';

export const SaveButtons: React.FC<{record: TransferRecord}> = ({record}) => {
  const {t} = useTranslation();
  const {saveOrShare, exportFile} = useReceivedFileStore(state => state);
  // Android's share sheet has no dependable "save" target.
  const offersExport = useServices().device.system === 'android';

  return (
    <>
      <Button
        kind="primary"
        icon={ShareIcon}
        label={t('received.saveOrShare')}
        onPress={() => saveOrShare(record)}
      />
      {offersExport && (
        <Button
          icon={FolderIcon}
          label={t('received.export')}
          onPress={() => exportFile(record)}
        />
      )}
    </>
  );
};
