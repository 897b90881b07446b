import React from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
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
  children: React.ReactNode;
}

export const Sheet: React.FC<SheetProps> = ({
  title,
  onClose,
  actions,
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
      // The second half of the double tap that opened it must not close it.
      onBackdropPress={restStyle ? ignore : onClose}
      onBackButtonPress={onClose ?? ignore}
      style={[
        styles.modal,
        isWide && styles.centered,
        {paddingTop: paddingTop + spacing.sm},
      ]}>
      <View
        role="dialog"
        aria-modal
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
