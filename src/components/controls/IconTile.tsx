import React from 'react';
import {View} from 'react-native';
import {radii, themedStyles, useColors} from '../../theme';
import type {Icon} from '../icons';

export const IconTile: React.FC<{icon: Icon; large?: boolean}> = ({
  icon: TileIcon,
  large = false,
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.tile, large && styles.large]}>
      <TileIcon size={large ? 34 : 20} color={useColors().brandText} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  large: {width: 72, height: 72, borderRadius: radii.sheet},
}));
