import React, {useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {spacing, themedStyles} from '../../theme';
import type {TransferRecord} from '../../transfer';
import {DeleteButtons} from './DeleteButtons';

export const SwipeToDelete: React.FC<
  React.PropsWithChildren<{record: TransferRecord}>
> = ({record, children}) => {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);

  // The buttons mount as the row opens, so they check for the file afresh.
  const renderActions = () => (
    <View
      style={[
        styles.actions,
        record.localFileUri !== null && styles.twoActions,
      ]}>
      {isOpen && <DeleteButtons record={record} style={styles.action} />}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}>
      {children}
    </Swipeable>
  );
};

const useStyles = themedStyles(colors => ({
  actions: {
    width: 96,
    flexDirection: 'row',
    gap: 1,
    backgroundColor: colors.card,
  },
  twoActions: {width: 216},
  action: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: 0,
    paddingHorizontal: spacing.sm,
  },
}));
