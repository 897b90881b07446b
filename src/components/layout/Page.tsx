import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme';
import {useTapRest} from '../controls';
import {useIsSideways, useIsWide} from './windowShape';

interface PageProps {
  /** Pinned under the thumb on a phone; after the content in a wide window. */
  actions?: React.ReactNode;
  centered?: boolean;
  children: React.ReactNode;
}

export const Page: React.FC<PageProps> = ({
  actions,
  centered = false,
  children,
}) => {
  const isSideways = useIsSideways();
  const pinsActions = !useIsWide();
  // The second half of a double tap must not land on this page's buttons.
  const {restStyle} = useTapRest({atFirst: true});
  const actionGroup = actions && (
    <View
      collapsable={false}
      style={[styles.actions, isSideways && styles.actionRow, restStyle]}>
      {actions}
    </View>
  );

  return (
    <View style={styles.page}>
      <ScrollView
        contentContainerStyle={[pageColumn, centered && styles.centered]}
        keyboardShouldPersistTaps="handled">
        {children}
        {!pinsActions && actionGroup}
      </ScrollView>
      {pinsActions && actionGroup && (
        <View style={pageColumn}>{actionGroup}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  column: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  centered: {flexGrow: 1, justifyContent: 'center'},
  actions: {gap: spacing.md},
  actionRow: {flexDirection: 'row-reverse', justifyContent: 'center'},
});

export const pageColumn = styles.column;
