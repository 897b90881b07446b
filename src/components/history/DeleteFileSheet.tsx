import React from 'react';
import {useTranslation} from 'react-i18next';
import {useHistoryStore} from '../../stores';
import type {TransferRecord} from '../../transfer';
import {AppText, ButtonPair, Card} from '../controls';
import {Sheet} from '../layout';
import {FileSummary} from '../transfer';

export const DeleteFileSheet: React.FC<{
  record: TransferRecord;
  onClose(): void;
}> = ({record, onClose}) => {
  const {t} = useTranslation();
  const deleteRecordAndFile = useHistoryStore(
    state => state.deleteRecordAndFile,
  );

  function confirm() {
    onClose();
    deleteRecordAndFile(record.id);
  }

  return (
    <Sheet
      title={t('history.confirmTitle')}
      onClose={onClose}
      actions={
        <ButtonPair
          left={{label: t('actions.cancel'), onPress: onClose}}
          right={{
            label: t('history.confirmDelete'),
            kind: 'destructive',
            onPress: confirm,
          }}
        />
      }>
      <Card>
        <FileSummary file={record} />
      </Card>
      <AppText variant="caption" centered>
        {t('history.confirmDetail')}
      </AppText>
    </Sheet>
  );
};
