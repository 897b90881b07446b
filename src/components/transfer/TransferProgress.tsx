import type {TFunction} from 'i18next';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionStore, useTransferStore} from '../../stores';
import type {TransferStatus} from '../../transfer';
import {formatBytes, percentOf} from '../../utils';
import {Banner, Busy, Button} from '../controls';
import {Page} from '../layout';
import {ConnectionBanner} from '../pairing';
import {FileHero} from './FileHero';
import {ProgressFigures} from './ProgressFigures';

export const TransferProgress: React.FC<{status: TransferStatus}> = ({
  status,
}) => {
  const {t} = useTranslation();
  const isLinkOpen = useSessionStore(state => state.isLinkOpen);
  const isCancelling = useTransferStore(state => state.isCancelling);
  const cancel = useTransferStore(state => state.cancel);
  const {record, writtenBytes} = status;
  const isWaiting = record.state === 'offered';

  return (
    <Page
      actions={
        <Button
          label={t('actions.cancel')}
          busy={isCancelling}
          onPress={cancel}
        />
      }>
      <Banner tone="warning" title={t(warningFor(status, isLinkOpen))} />
      {isWaiting && <ConnectionBanner />}
      <FileHero
        file={record}
        detail={t(`transfer.${record.direction}.peer`, {
          name: record.peerDisplayName,
        })}>
        {isWaiting ? (
          <Busy label={t('transfer.waiting')} />
        ) : (
          <ProgressFigures
            label={t('transfer.progress')}
            doneBytes={writtenBytes}
            totalBytes={record.sizeBytes}
            note={isLinkOpen ? describePace(status, t) : undefined}
          />
        )}
      </FileHero>
    </Page>
  );
};

function warningFor({isPeerAway}: TransferStatus, isLinkOpen: boolean) {
  if (isPeerAway) {
    return 'transfer.peerAway';
  }
  return isLinkOpen ? 'notices.keepOpen' : 'transfer.reconnecting';
}

function describePace(
  {record, writtenBytes, verifiedBytes, bytesPerSecond}: TransferStatus,
  t: TFunction,
) {
  if (record.state === 'verifying') {
    return t('transfer.verifying', {
      percent: percentOf(verifiedBytes, record.sizeBytes),
    });
  }
  if (bytesPerSecond === 0) {
    return undefined;
  }
  const speed = formatBytes(bytesPerSecond);
  const seconds = Math.ceil((record.sizeBytes - writtenBytes) / bytesPerSecond);
  return seconds < 60
    ? t('transfer.secondsLeft', {speed, seconds})
    : t('transfer.minutesLeft', {speed, minutes: Math.round(seconds / 60)});
}
