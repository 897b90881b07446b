import React from 'react';
import {useTranslation} from 'react-i18next';
import type {TransferRecord} from '../../transfer';
import {Card, ProblemBanner} from '../controls';
import {Sheet} from '../layout';
import {
  FileSummary,
  problemOf,
  ReceivedText,
  SaveButtons,
  useReceivedFile,
} from '../transfer';
import {DeleteButtons} from './DeleteButtons';

export const RecordSheet: React.FC<{
  record: TransferRecord;
  onClose(): void;
}> = ({record, onClose}) => {
  const {t} = useTranslation();
  const file = useReceivedFile(record);
  const problem = problemOf(record);

  return (
    <Sheet title={t('history.details')} onClose={onClose}>
      <Card>
        <FileSummary file={record} />
      </Card>
      {problem && <ProblemBanner problem={problem} />}
      <ReceivedText record={record} />
      {file && <SaveButtons record={record} />}
      <DeleteButtons record={record} />
    </Sheet>
  );
};
