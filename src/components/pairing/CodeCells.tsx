import React from 'react';
import {View} from 'react-native';
import {CODE_LENGTH} from '../../pairing';
import {BAR_FONT_SCALE_LIMIT, radii, spacing, themedStyles} from '../../theme';
import {AppText} from '../controls';

interface CodeCellsProps {
  code: string;
  hasCursor?: boolean;
  large?: boolean;
}

export const CodeCells: React.FC<CodeCellsProps> = ({
  code,
  hasCursor = false,
  large = false,
}) => {
  const styles = useStyles();
  const cursorIndex = hasCursor ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({length: CODE_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            large && styles.largeCell,
            index === cursorIndex && styles.cursor,
          ]}>
          <AppText
            variant="code"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={large && styles.largeText}>
            {code[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  cells: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  largeCell: {maxWidth: 60, height: 68},
  largeText: {fontSize: 36},
  cursor: {borderWidth: 2, borderColor: colors.brand},
}));
