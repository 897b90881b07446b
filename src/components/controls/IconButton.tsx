import React from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../../theme';
import type {Icon} from '../icons';
import {Tappable} from './Tappable';

export const IconButton: React.FC<{
  icon: Icon;
  label: string;
  onPress(): void;
}> = ({icon: ButtonIcon, label, onPress}) => (
  <Tappable label={label} onPress={onPress} style={styles.button}>
    <ButtonIcon size={22} color={useColors().secondaryText} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
