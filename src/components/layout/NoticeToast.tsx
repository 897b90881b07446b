import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNoticeStore} from '../../stores';
import {radii, sizes, spacing, themedStyles} from '../../theme';
import {AppText, useAnnouncement} from '../controls';

const SHOWN_MS = 4_000;

export const NoticeToast: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shown = useNoticeStore(state => state.shown);
  const dismiss = useNoticeStore(state => state.dismiss);
  const text = shown && t(`notices.${shown.notice}`);
  useAnnouncement(text);

  useEffect(() => {
    if (shown) {
      const timer = setTimeout(dismiss, SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [shown, dismiss]);

  if (!text) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, {marginTop: insets.top}]}>
      <AppText color="page" centered>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    top: sizes.topBar + spacing.md,
    maxWidth: '90%',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
