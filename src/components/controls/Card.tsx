import React from 'react';
import {View, type ViewProps} from 'react-native';
import {radii, spacing, themedStyles} from '../../theme';

export const Card: React.FC<ViewProps> = ({style, ...props}) => (
  <View {...props} style={[useStyles().card, style]} />
);

export const Divider: React.FC = () => <View style={useStyles().divider} />;

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.line,
  },
}));
