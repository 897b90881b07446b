import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';

export const Section: React.FC<React.PropsWithChildren<{title: string}>> = ({
  title,
  children,
}) => (
  <View>
    <AppText role="heading" variant="caption" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
