import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {radii, sizes, spacing, themedStyles} from '../../theme';
import {ignore} from '../../utils';
import {AppText, IconButton, useAnnouncement, useTapRest} from '../controls';
import {CloseIcon} from '../icons';
import {useIsWide} from './windowShape';
import {useSafePadding} from './useSafePadding';

interface SheetProps {
  title: string;
  /** Left out when the sheet needs an answer, so a stray tap cannot give one. */
  onClose?(): void;
  /** Stays in view while the rest scrolls. */
  actions?: React.ReactNode;
  hasTextField?: boolean;
  children: React.ReactNode;
}

export const Sheet: React.FC<SheetProps> = ({
  title,
  onClose,
  actions,
  hasTextField = false,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const {paddingTop, paddingBottom} = useSafePadding();
  const isWide = useIsWide();
  const slides = !useReducedMotion() && !isWide;
  const {restStyle} = useTapRest({atFirst: true});
  useAnnouncement(title);

  useEffect(() => {
    if (!hasTextField) {
      Keyboard.dismiss();
    }
  }, [hasTextField]);

  // The second half of the double tap that opened the sheet must not close it.
  const backdrop = (
    <Pressable
      aria-hidden
      accessible={false}
      onPress={restStyle ? undefined : onClose}
      style={styles.backdrop}
    />
  );

  return (
    <Modal
      isVisible
      // iOS silently refuses a native modal while a picker or share sheet is up.
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      useNativeDriver
      backdropOpacity={0.6}
      customBackdrop={backdrop}
      accessibilityViewIsModal
      onBackButtonPress={onClose ?? ignore}
      style={[
        styles.modal,
        isWide && styles.centered,
        {paddingTop: paddingTop + spacing.sm},
      ]}>
      <View
        role="dialog"
        // Flattening it later would move its children, and a field would lose focus.
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isWide ? styles.floating : {paddingBottom},
          restStyle,
        ]}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          <View style={[styles.header, onClose && styles.headerWithButton]}>
            <AppText
              role="heading"
              variant="title"
              centered
              style={styles.title}>
              {title}
            </AppText>
            {onClose && (
              <IconButton
                icon={CloseIcon}
                label={t('actions.close')}
                onPress={onClose}
              />
            )}
          </View>
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: 'black'},
  modal: {margin: 0, alignItems: 'center', justifyContent: 'flex-end'},
  centered: {justifyContent: 'center'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  floating: {borderRadius: radii.sheet},
  content: {gap: spacing.md, padding: spacing.lg},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  headerWithButton: {paddingLeft: sizes.touchTarget},
  title: {flex: 1},
  actions: {gap: spacing.md, padding: spacing.lg, paddingTop: 0},
}));
