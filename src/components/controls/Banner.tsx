import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing, themedStyles, useColors} from '../../theme';
import {AlertIcon, CloseIcon, InfoIcon} from '../icons';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {useAnnouncement} from './useAnnouncement';

export interface BannerProps {
  tone: 'warning' | 'bad';
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void};
  onClose?(): void;
}

export const Banner: React.FC<BannerProps> = ({
  tone,
  title,
  hint,
  action,
  onClose,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const ToneIcon = tone === 'bad' ? AlertIcon : InfoIcon;
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.banner}>
      <ToneIcon size={18} color={colors[tone]} style={styles.icon} />
      <View style={styles.words}>
        <AppText color={tone}>{title}</AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
        {action && <Button kind="plain" {...action} style={styles.action} />}
      </View>
      {onClose && (
        <IconButton
          icon={CloseIcon}
          label={t('actions.close')}
          onPress={onClose}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  icon: {marginTop: 14, marginLeft: spacing.md},
  words: {flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.sm},
  action: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -spacing.md,
  },
}));
