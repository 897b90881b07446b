import React from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Headline} from '../components/controls';
import {AlertIcon} from '../components/icons';
import {Frame, Page} from '../components/layout';
import {ThemeProvider} from '../theme';

export const LaunchErrorScreen: React.FC<{detail: string; onRetry(): void}> = ({
  detail,
  onRetry,
}) => {
  const {t} = useTranslation();
  return (
    <ThemeProvider appearance="system">
      <Frame topBar={null}>
        <Page
          actions={
            <Button
              kind="primary"
              label={t('actions.retry')}
              onPress={onRetry}
            />
          }>
          <Headline
            icon={AlertIcon}
            color="bad"
            title={t('problems.launchFailed.title')}
            hint={t('problems.launchFailed.hint')}
          />
          <AppText selectable centered>
            {detail}
          </AppText>
        </Page>
      </Frame>
    </ThemeProvider>
  );
};
