import React from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOffline, useConnectionStore} from '../../stores';
import {radii, spacing, themedStyles, useColors} from '../../theme';
import {AppText, Tappable} from '../controls';
import {ScanIcon} from '../icons';
import {useStackNavigation} from '../layout';

export const ScanTile: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const isOffline = useConnectionStore(selectIsOffline);

  return (
    <Tappable
      label={t('scanner.title')}
      disabled={isOffline}
      onPress={() => navigation.navigate('Scanner')}
      style={styles.tile}>
      <ScanIcon size={30} color={colors.brandText} />
      <AppText variant="strong" color="brandText" centered>
        {t('scanner.title')}
      </AppText>
      <AppText variant="caption" centered>
        {t('scanner.aim')}
      </AppText>
    </Tappable>
  );
};

const useStyles = themedStyles(colors => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
