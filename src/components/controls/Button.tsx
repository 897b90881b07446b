import React from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {radii, spacing, useColors} from '../../theme';
import type {Icon} from '../icons';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

const KINDS = {
  primary: {ground: 'brand', ink: 'onBrand'},
  secondary: {ground: 'raised', ink: 'text'},
  destructive: {ground: 'raised', ink: 'bad'},
  plain: {ground: null, ink: 'brandText'},
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  kind = 'secondary',
  icon: ButtonIcon,
  disabled = false,
  busy = false,
  style,
}) => {
  const colors = useColors();
  const {ground, ink} = KINDS[kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        ground && [styles.filled, {backgroundColor: colors[ground]}],
        style,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && ButtonIcon && <ButtonIcon size={18} color={colors[ink]} />}
      <AppText variant="strong" color={ink} centered>
        {label}
      </AppText>
    </Tappable>
  );
};

/** Two answers of equal width, with the way out on the left. */
export const ButtonPair: React.FC<{left: ButtonProps; right: ButtonProps}> = ({
  left,
  right,
}) => (
  <View style={styles.pair}>
    <Button {...left} style={styles.half} />
    <Button kind="primary" {...right} style={styles.half} />
  </View>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  filled: {
    minHeight: 50,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
  pair: {flexDirection: 'row', gap: spacing.md},
  half: {flex: 1, paddingHorizontal: spacing.sm},
});
