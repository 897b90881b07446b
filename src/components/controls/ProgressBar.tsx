import React from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {radii, themedStyles} from '../../theme';

// Reanimated skips the animation by itself when the user asks for less motion.
const GLIDE = {duration: 150, easing: Easing.linear};

export const ProgressBar: React.FC<{label: string; percent: number}> = ({
  label,
  percent,
}) => {
  const styles = useStyles();
  const width = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, GLIDE),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <Animated.View style={[styles.fill, width]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  fill: {height: 10, borderRadius: radii.round, backgroundColor: colors.brand},
}));
