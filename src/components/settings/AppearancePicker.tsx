import React from 'react';
import {useTranslation} from 'react-i18next';
import {useProfileStore} from '../../stores';
import {radii, spacing, themedStyles, useColors} from '../../theme';
import {AppText, Card, Tappable} from '../controls';
import {DarkIcon, LightIcon, SystemThemeIcon} from '../icons';

const CHOICES = [
  {choice: 'system', ChoiceIcon: SystemThemeIcon},
  {choice: 'light', ChoiceIcon: LightIcon},
  {choice: 'dark', ChoiceIcon: DarkIcon},
] as const;

export const AppearancePicker: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const appearance = useProfileStore(state => state.profile.appearance);
  const setAppearance = useProfileStore(state => state.setAppearance);

  return (
    <Card
      role="radiogroup"
      aria-label={t('settings.appearance')}
      style={styles.group}>
      {CHOICES.map(({choice, ChoiceIcon}) => {
        const isChosen = choice === appearance;
        const color = isChosen ? 'brandText' : 'secondaryText';
        const label = t(`settings.appearances.${choice}`);
        return (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={isChosen}
            label={label}
            onPress={() => setAppearance(choice)}
            style={[styles.choice, isChosen && styles.chosen]}>
            <ChoiceIcon size={20} color={colors[color]} />
            <AppText
              variant={isChosen ? 'strong' : 'body'}
              color={color}
              centered>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  group: {flexDirection: 'row', gap: spacing.xs, padding: spacing.xs},
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  chosen: {backgroundColor: colors.tint},
}));
