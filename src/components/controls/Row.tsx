import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useColors} from '../../theme';
import {ChevronIcon, type Icon} from '../icons';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {Tappable} from './Tappable';

interface RowProps {
  icon: Icon;
  title: string;
  detail: string;
  /** Shortens a long title in the middle, which keeps a file's extension. */
  singleLine?: boolean;
  trailing?: React.ReactNode;
  /** More lines under the detail. */
  children?: React.ReactNode;
}

export const Row: React.FC<RowProps> = ({
  icon,
  title,
  detail,
  singleLine = false,
  trailing,
  children,
}) => (
  <View style={styles.row}>
    <IconTile icon={icon} />
    <View style={styles.words}>
      <AppText
        variant="strong"
        numberOfLines={singleLine ? 1 : undefined}
        ellipsizeMode="middle">
        {title}
      </AppText>
      <AppText variant="caption">{detail}</AppText>
      {children}
    </View>
    {trailing}
  </View>
);

interface ActionRowProps extends Omit<RowProps, 'trailing'> {
  onPress(): void;
  label?: string;
  actionIcon?: Icon;
  disabled?: boolean;
}

export const ActionRow: React.FC<ActionRowProps> = ({
  onPress,
  label,
  actionIcon: ActionIcon = ChevronIcon,
  disabled,
  ...row
}) => (
  <Tappable
    label={label ?? row.title}
    accessibilityHint={row.detail}
    onPress={onPress}
    disabled={disabled}>
    <Row
      {...row}
      trailing={<ActionIcon size={20} color={useColors().secondaryText} />}
    />
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: {flex: 1},
});
