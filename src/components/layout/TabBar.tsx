import React from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {
  BAR_FONT_SCALE_LIMIT,
  radii,
  spacing,
  themedStyles,
  useColors,
} from '../../theme';
import {AppText, Tappable} from '../controls';
import {HistoryIcon, SendIcon, SettingsIcon} from '../icons';
import type {TabName} from './routes';
import {useIsSideways} from './windowShape';

const TABS = [
  {name: 'Share', TabIcon: SendIcon},
  {name: 'History', TabIcon: HistoryIcon},
  {name: 'Settings', TabIcon: SettingsIcon},
] as const;

// VoiceOver has no trait for a tab, and would not call it a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TabSelection {
  activeTab: TabName;
  onSelect(tab: TabName): void;
}

export const TabBar: React.FC<TabSelection & {place: 'header' | 'bottom'}> = ({
  activeTab,
  onSelect,
  place,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isInHeader = place === 'header';
  const isInline = useIsSideways() || isInHeader;

  return (
    <View role="tablist" style={[styles.bar, !isInHeader && styles.bottomBar]}>
      {TABS.map(({name, TabIcon}) => {
        const isActive = name === activeTab;
        const color = isActive ? 'brandText' : 'secondaryText';
        return (
          <Tappable
            key={name}
            role={TAB_ROLE}
            aria-selected={isActive}
            label={t(`tabs.${name}`)}
            onPress={() => onSelect(name)}
            style={[
              styles.tab,
              isInline && styles.inlineTab,
              isActive && styles.activeTab,
            ]}>
            <TabIcon size={isInline ? 20 : 22} color={colors[color]} />
            <AppText
              variant={isInline ? 'body' : 'caption'}
              color={color}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
              {t(`tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', gap: spacing.sm},
  bottomBar: {
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    minWidth: 92,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  inlineTab: {flexDirection: 'row', gap: spacing.sm},
  activeTab: {backgroundColor: colors.tint},
}));
