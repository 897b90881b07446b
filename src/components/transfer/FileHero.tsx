import React from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import type {FileDetails} from '../../transfer';
import {AppText, Card, IconTile} from '../controls';
import {useIsShort} from '../layout';
import {fileIconFor} from './fileIconFor';

export const FileHero: React.FC<
  React.PropsWithChildren<{file: FileDetails; detail: string}>
> = ({file, detail, children}) => {
  // In a short window the progress needs the room more than the icon does.
  const isShort = useIsShort();
  return (
    <Card style={[styles.card, !isShort && styles.roomy]}>
      {!isShort && <IconTile icon={fileIconFor(file.mimeType)} large />}
      <AppText
        variant="title"
        centered
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.name}>
        {file.fileName}
      </AppText>
      <AppText variant="caption" centered style={!isShort && styles.detail}>
        {detail}
      </AppText>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  roomy: {paddingTop: spacing.xl, paddingBottom: spacing.xl},
  name: {marginTop: spacing.md},
  detail: {marginBottom: spacing.lg},
});
