import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTransferStore} from '../../stores';
import type {TransferRecord} from '../../transfer';
import {ButtonPair, Card} from '../controls';
import {Sheet} from '../layout';
import {CheckNumber} from '../pairing';
import {FileSummary} from './FileSummary';

export const IncomingOfferSheet: React.FC<{offer: TransferRecord}> = ({
  offer,
}) => {
  const {t} = useTranslation();
  const accept = useTransferStore(state => state.accept);
  const decline = useTransferStore(state => state.decline);

  return (
    <Sheet
      title={t('transfer.offerTitle', {name: offer.peerDisplayName})}
      actions={
        <ButtonPair
          left={{label: t('actions.decline'), onPress: decline}}
          right={{label: t('actions.accept'), onPress: accept}}
        />
      }>
      <Card>
        <FileSummary file={offer} />
      </Card>
      <CheckNumber />
    </Sheet>
  );
};
