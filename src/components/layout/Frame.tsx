import React from 'react';
import {View} from 'react-native';
import {sizes, spacing, themedStyles} from '../../theme';
import {useSafePadding} from './useSafePadding';

/** A whole screen: the top bar and its content, inside the safe area. */
export const Frame: React.FC<
  React.PropsWithChildren<{topBar: React.ReactNode}>
> = ({topBar, children}) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, useSafePadding()]}>
      <View style={styles.topBar}>{topBar}</View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.page},
  topBar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
