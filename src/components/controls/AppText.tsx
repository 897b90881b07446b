import React from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {type ColorName, typography, useColors} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  centered = false,
  style,
  ...props
}) => (
  <Text
    {...props}
    style={[
      styles.text,
      typography[variant],
      {color: useColors()[color]},
      centered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
