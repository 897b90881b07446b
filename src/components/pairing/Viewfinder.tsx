import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useServices, useSessionStore} from '../../stores';
import {palettes, radii, spacing, themedStyles} from '../../theme';
import {AppText, Button, useAnnouncement} from '../controls';
import {KeyboardIcon} from '../icons';

const HINT_SHOWN_MS = 2_500;

export const Viewfinder: React.FC<{onClose(): void; onError(): void}> = ({
  onClose,
  onError,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const {ScannerView} = useServices().camera;
  const pairByScan = useSessionStore(state => state.pairByScan);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // The camera reports the same code for several more frames.
  const hasFoundInvite = useRef(false);
  useAnnouncement(sawOtherCode ? t('scanner.notAnInvite') : null);

  useEffect(() => {
    if (sawOtherCode) {
      const timer = setTimeout(() => setSawOtherCode(false), HINT_SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [sawOtherCode]);

  function handleScan(text: string) {
    if (hasFoundInvite.current) {
      return;
    }
    hasFoundInvite.current = pairByScan(text);
    if (hasFoundInvite.current) {
      onClose();
    } else {
      setSawOtherCode(true);
    }
  }

  return (
    <View style={styles.viewfinder}>
      <ScannerView onScan={handleScan} onError={onError} />
      <View style={styles.hint}>
        <AppText color={sawOtherCode ? 'warning' : 'text'} centered>
          {sawOtherCode ? t('scanner.notAnInvite') : t('scanner.aim')}
        </AppText>
      </View>
      <View
        style={[styles.target, {width: Math.min(width * 0.68, height * 0.4)}]}
      />
      <Button
        icon={KeyboardIcon}
        label={t('scanner.typeInstead')}
        onPress={onClose}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: spacing.lg,
    backgroundColor: palettes.dark.page,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  target: {
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onBrand,
  },
}));
