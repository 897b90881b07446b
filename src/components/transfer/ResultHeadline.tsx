import React from 'react';
import {useTranslation} from 'react-i18next';
import type {TransferRecord, TransferState} from '../../transfer';
import {Headline, useAnnouncement} from '../controls';
import {AlertIcon, CancelledIcon, CompletedIcon, DeclinedIcon} from '../icons';
import {problemOf} from './problemOf';

function lookOf(state: TransferState) {
  switch (state) {
    case 'completed':
      return {
        icon: CompletedIcon,
        color: 'good',
        hint: 'transfer.verified',
      } as const;
    case 'declined':
      return {
        icon: DeclinedIcon,
        color: 'warning',
        hint: 'transfer.notAccepted',
      } as const;
    case 'failed':
      return {
        icon: AlertIcon,
        color: 'bad',
        hint: 'transfer.notFinished',
      } as const;
    default:
      return {
        icon: CancelledIcon,
        color: 'secondaryText',
        hint: 'transfer.notFinished',
      } as const;
  }
}

export const ResultHeadline: React.FC<{record: TransferRecord}> = ({
  record,
}) => {
  const {t} = useTranslation();
  const {icon, color, hint} = lookOf(record.state);
  const title = t(`transferStates.${record.state}`);
  const problem = problemOf(record);
  const cause = problem ? t(`problems.${problem}.title`) : undefined;
  useAnnouncement(cause ? `${title}，${cause}` : title);

  return (
    <Headline
      icon={icon}
      color={color}
      title={title}
      cause={cause}
      hint={t(problem ? `problems.${problem}.hint` : hint)}
    />
  );
};
