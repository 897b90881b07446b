import dayjs from 'dayjs';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useReceivedFileStore, useSheetStore} from '../../stores';
import {type ColorName, themedStyles} from '../../theme';
import {
  hasEnded,
  type TransferRecord,
  type TransferState,
} from '../../transfer';
import {AppText, Row, Tappable} from '../controls';
import {ReceivedIcon, SentIcon} from '../icons';
import {problemOf} from '../transfer';
import {SwipeToDelete} from './SwipeToDelete';

const STATE_COLORS: Partial<Record<TransferState, ColorName>> = {
  completed: 'good',
  failed: 'bad',
};

export const HistoryRow = React.memo(({record}: {record: TransferRecord}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {findFile, saveOrShare} = useReceivedFileStore(state => state);
  const openSheet = useSheetStore(state => state.open);

  const problem = problemOf(record);
  const cause = problem && t(`problems.${problem}.title`);
  const result = t(`transferStates.${record.state}`);
  const detail = `${record.peerDisplayName}・${dayjs(record.startedAt).format(
    'HH:mm',
  )}`;
  const spoken = [
    t(`transfer.${record.direction}.label`),
    record.fileName,
    detail,
    result,
    cause,
  ];

  const showDetails = () => openSheet({kind: 'record', record});

  async function shareOrShowDetails() {
    if (await findFile(record)) {
      saveOrShare(record);
    } else {
      showDetails();
    }
  }

  const row = (
    <Row
      icon={record.direction === 'send' ? SentIcon : ReceivedIcon}
      title={record.fileName}
      singleLine
      detail={detail}
      trailing={
        <AppText variant="caption" color={STATE_COLORS[record.state]}>
          {result}
        </AppText>
      }>
      {cause && (
        <AppText variant="caption" color={STATE_COLORS[record.state]}>
          {cause}
        </AppText>
      )}
    </Row>
  );

  if (!hasEnded(record.state)) {
    return row;
  }
  return (
    <SwipeToDelete record={record}>
      <Tappable
        label={spoken.filter(Boolean).join('，')}
        onPress={shareOrShowDetails}
        onLongPress={showDetails}
        accessibilityActions={[
          {name: 'details', label: t('history.deleteRecord')},
        ]}
        onAccessibilityAction={showDetails}
        style={styles.row}>
        {row}
      </Tappable>
    </SwipeToDelete>
  );
});

const useStyles = themedStyles(colors => ({
  row: {backgroundColor: colors.card},
}));
