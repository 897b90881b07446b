import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacing, useColors} from '../../theme';
import {AppText} from './AppText';

export const Busy: React.FC<{label: string}> = ({label}) => (
  <View style={styles.busy}>
    <ActivityIndicator aria-hidden color={useColors().brandText} />
    <AppText color="secondaryText">{label}</AppText>
  </View>
);

const styles = StyleSheet.create({
  busy: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
