import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTransferStore} from '../../stores';
import {percentOf} from '../../utils';
import {ActionRow, Card} from '../controls';
import {useStackNavigation} from '../layout';
import {fileIconFor} from './fileIconFor';

/** The way back to a transfer that goes on after the user left its screen. */
export const RunningTransferRow: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const current = useTransferStore(state => state.current);

  if (!current) {
    return null;
  }
  const {record, writtenBytes} = current;
  const stateLabel = t(`transferStates.${record.state}`);
  return (
    <Card>
      <ActionRow
        icon={fileIconFor(record.mimeType)}
        label={t('transfer.progress')}
        title={record.fileName}
        singleLine
        detail={`${stateLabel}・${percentOf(writtenBytes, record.sizeBytes)}%`}
        onPress={() => navigation.navigate('Transfer')}
      />
    </Card>
  );
};
