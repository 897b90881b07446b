import React from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../components/controls';
import {Page} from '../components/layout';
import {
  AboutCard,
  AppearancePicker,
  DeviceNameCard,
} from '../components/settings';

export const SettingsScreen: React.FC = () => {
  const {t} = useTranslation();
  return (
    <Page>
      <Section title={t('settings.name')}>
        <DeviceNameCard detail={t('settings.nameHint')} />
      </Section>
      <Section title={t('settings.appearance')}>
        <AppearancePicker />
      </Section>
      <Section title={t('settings.about')}>
        <AboutCard />
      </Section>
    </Page>
  );
};
