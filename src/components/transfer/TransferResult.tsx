import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDraftStore} from '../../stores';
import type {TransferRecord} from '../../transfer';
import {AppText, Button, Card} from '../controls';
import {RenewIcon} from '../icons';
import {Page} from '../layout';
import {FileSummary} from './FileSummary';
import {ReceivedText} from './ReceivedText';
import {ResultHeadline} from './ResultHeadline';
import {SaveButtons} from './SaveButtons';
import {Thumbnail} from './Thumbnail';
import {useReceivedFile} from './useReceivedFile';

export const TransferResult: React.FC<{record: TransferRecord}> = ({
  record,
}) => {
  const {t} = useTranslation();
  const retry = useDraftStore(state => state.retry);
  const closeResult = useDraftStore(state => state.closeResult);
  const file = useReceivedFile(record);
  const canRetry = record.direction === 'send' && record.state !== 'completed';

  const actions = (
    <>
      {record.localFileUri !== null && <SaveButtons record={record} />}
      {canRetry && (
        <Button
          kind="primary"
          icon={RenewIcon}
          label={t('actions.retry')}
          onPress={retry}
        />
      )}
      <Button
        label={
          record.state === 'completed' ? t('actions.done') : t('actions.close')
        }
        onPress={closeResult}
      />
    </>
  );

  return (
    <Page actions={actions}>
      <ResultHeadline record={record} />
      <Card>
        {file && <Thumbnail file={file} />}
        <FileSummary file={record}>
          <AppText variant="caption">
            {t(`transfer.${record.direction}.peer`, {
              name: record.peerDisplayName,
            })}
          </AppText>
        </FileSummary>
      </Card>
      <ReceivedText record={record} />
    </Page>
  );
};
