import React from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing, useColors} from '../../theme';
import type {Icon} from '../icons';
import {AppText} from './AppText';

interface HeadlineProps {
  icon: Icon;
  color?: ColorName;
  title: string;
  cause?: string;
  hint: string;
}

/** A large icon over a few centred lines: a result, or an empty screen. */
export const Headline: React.FC<HeadlineProps> = ({
  icon: HeadlineIcon,
  color = 'secondaryText',
  title,
  cause,
  hint,
}) => (
  <View style={styles.headline}>
    <HeadlineIcon size={56} strokeWidth={1.75} color={useColors()[color]} />
    <AppText role="heading" variant="title" centered>
      {title}
    </AppText>
    {cause !== undefined && (
      <AppText variant="strong" color={color} centered>
        {cause}
      </AppText>
    )}
    <AppText variant="caption" centered>
      {hint}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  headline: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
