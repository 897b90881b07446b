import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSessionStore} from '../../stores';
import {radii, spacing, themedStyles} from '../../theme';
import {AppText} from '../controls';

/** Anyone on the Wi-Fi can copy a name; this number tells the real peer. */
export const CheckNumber: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const checkNumber = useSessionStore(state =>
    state.isLinkOpen ? state.checkNumber : null,
  );

  if (!checkNumber) {
    return null;
  }
  return (
    <View style={styles.box}>
      <AppText variant="strong" color="brandText" centered>
        {t('pairing.checkNumber', {checkNumber})}
      </AppText>
      <AppText variant="caption" centered>
        {t('pairing.checkNumberHint')}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
}));
