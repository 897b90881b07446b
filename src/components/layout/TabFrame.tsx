import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BAR_FONT_SCALE_LIMIT,
  radii,
  spacing,
  themedStyles,
  useColors,
} from '../../theme';
import {AppText} from '../controls';
import {BrandIcon} from '../icons';
import {Frame} from './Frame';
import {SessionPill} from './SessionPill';
import {TabBar, type TabSelection} from './TabBar';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';
import {useIsWide} from './windowShape';

/** The tabs sit at the bottom, and move into the top bar in a wide window. */
export const TabFrame: React.FC<React.PropsWithChildren<TabSelection>> = ({
  children,
  ...selection
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWide();
  const isKeyboardOpen = useIsKeyboardOpen();

  const topBar = (
    <>
      <View style={styles.side}>
        <View style={styles.mark}>
          <BrandIcon size={20} color={colors.onBrand} />
        </View>
        <View>
          <AppText
            role="heading"
            variant="strong"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {t('appName')}
          </AppText>
          {!isWide && (
            <AppText
              variant="caption"
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
              {t(`tabs.${selection.activeTab}`)}
            </AppText>
          )}
        </View>
      </View>
      {isWide && <TabBar place="header" {...selection} />}
      <View style={[styles.side, styles.end]}>
        <SessionPill />
      </View>
    </>
  );

  return (
    <Frame topBar={topBar}>
      <View style={styles.content}>{children}</View>
      {!isWide && !isKeyboardOpen && <TabBar place="bottom" {...selection} />}
    </Frame>
  );
};

const useStyles = themedStyles(colors => ({
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  end: {justifyContent: 'flex-end'},
  mark: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.brand,
  },
  content: {flex: 1},
}));
