import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type {PairingCode} from '../../stores';
import {qrColors, radii, spacing} from '../../theme';
import {formatCountdown} from '../../utils';
import {AppText} from '../controls';
import {useNow} from '../layout';
import {CodeCells} from './CodeCells';

const LARGEST_QR_SIZE = 184;

export const CodeDisplay: React.FC<{code: PairingCode}> = ({
  code: {code, inviteUri, renewsAt},
}) => {
  const {t} = useTranslation();
  const now = useNow(1000);
  const {height} = useWindowDimensions();

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('myCode.qr')}
        style={styles.quietZone}>
        <QRCode
          value={inviteUri}
          size={Math.min(LARGEST_QR_SIZE, Math.round(height * 0.3))}
          color={qrColors.ink}
          backgroundColor={qrColors.paper}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('myCode.spelledOut', {characters: [...code].join(' ')})}>
        <CodeCells code={code} large />
      </View>
      <AppText variant="caption" centered>
        {t('myCode.renewsIn', {time: formatCountdown(renewsAt - now)})}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: qrColors.paper,
  },
});
