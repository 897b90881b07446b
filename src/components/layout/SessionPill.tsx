import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectSessionState, useSessionStore} from '../../stores';
import {
  BAR_FONT_SCALE_LIMIT,
  radii,
  spacing,
  themedStyles,
  useColors,
} from '../../theme';
import {AppText, useAnnouncement} from '../controls';

const STATE_COLORS = {
  idle: 'secondaryText',
  pairing: 'brandText',
  paired: 'good',
  disconnected: 'warning',
} as const;

export const SessionPill: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const state = useSessionStore(selectSessionState);
  const color = STATE_COLORS[state];
  const label = t(`sessionStates.${state}`);
  useAnnouncement(state === 'idle' ? null : label);

  return (
    <View style={styles.pill}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  dot: {width: 7, height: 7, borderRadius: radii.round},
}));
