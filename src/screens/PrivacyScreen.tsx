import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card} from '../components/controls';
import {Page, StackFrame} from '../components/layout';
import {spacing} from '../theme';

const TOPICS = ['direct', 'server', 'retention', 'local'] as const;

export const PrivacyScreen: React.FC = () => {
  const {t} = useTranslation();
  return (
    <StackFrame title={t('privacy.title')}>
      <Page>
        {TOPICS.map(topic => (
          <Card key={topic} style={styles.topic}>
            <AppText role="heading" variant="strong">
              {t(`privacy.${topic}.title`)}
            </AppText>
            <AppText color="secondaryText">
              {t(`privacy.${topic}.body`)}
            </AppText>
          </Card>
        ))}
      </Page>
    </StackFrame>
  );
};

const styles = StyleSheet.create({
  topic: {gap: spacing.xs, padding: spacing.lg},
});
