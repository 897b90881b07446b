import React from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useHistoryStore, useSheetStore} from '../../stores';
import type {TransferRecord} from '../../transfer';
import {Button} from '../controls';
import {useReceivedFile} from '../transfer';

export const DeleteButtons: React.FC<{
  record: TransferRecord;
  style?: StyleProp<ViewStyle>;
}> = ({record, style}) => {
  const {t} = useTranslation();
  const deleteRecord = useHistoryStore(state => state.deleteRecord);
  const openSheet = useSheetStore(state => state.open);
  const closeSheet = useSheetStore(state => state.close);
  const file = useReceivedFile(record);

  return (
    <>
      <Button
        label={t('history.deleteRecord')}
        onPress={() => {
          closeSheet();
          deleteRecord(record.id);
        }}
        style={style}
      />
      {file && (
        <Button
          kind="destructive"
          label={t('history.deleteWithFile')}
          onPress={() => openSheet({kind: 'deleteFile', record})}
          style={style}
        />
      )}
    </>
  );
};
