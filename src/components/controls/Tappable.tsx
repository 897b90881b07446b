import React from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../../theme';
import {useTapRest} from './useTapRest';

interface TappableProps extends PressableProps {
  /** The control's accessible name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, thumb-sized, and once for a double tap. */
export const Tappable: React.FC<TappableProps> = ({
  label,
  onPress,
  style,
  ...props
}) => {
  const {restStyle, rest} = useTapRest({atFirst: false});
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={() => {
        rest();
        onPress();
      }}
      style={({pressed}) => [
        styles.target,
        style,
        restStyle,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
