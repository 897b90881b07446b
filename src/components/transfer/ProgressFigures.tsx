import React from 'react';
import {StyleSheet, View} from 'react-native';
import {BAR_FONT_SCALE_LIMIT, spacing} from '../../theme';
import {formatBytesOf, percentOf} from '../../utils';
import {AppText, ProgressBar} from '../controls';

interface ProgressFiguresProps {
  label: string;
  doneBytes: number;
  totalBytes: number;
  note?: string;
}

export const ProgressFigures: React.FC<ProgressFiguresProps> = ({
  label,
  doneBytes,
  totalBytes,
  note,
}) => {
  const percent = percentOf(doneBytes, totalBytes);
  return (
    <View style={styles.figures}>
      <AppText
        aria-hidden
        variant="figure"
        centered
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.digits}>
        {percent}
        <AppText variant="title" color="secondaryText">
          %
        </AppText>
      </AppText>
      <ProgressBar label={label} percent={percent} />
      <View style={styles.captions}>
        <AppText variant="caption" style={styles.digits}>
          {formatBytesOf(doneBytes, totalBytes)}
        </AppText>
        <AppText variant="caption" style={styles.digits}>
          {note}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figures: {alignSelf: 'stretch', gap: spacing.sm},
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  digits: {fontVariant: ['tabular-nums']},
});
