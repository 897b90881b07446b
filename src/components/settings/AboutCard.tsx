import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../stores';
import {ActionRow, Card, Divider, Row} from '../controls';
import {FolderIcon, InfoIcon, PrivacyIcon} from '../icons';
import {useStackNavigation} from '../layout';

export const AboutCard: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {platform, system, appVersion} = useServices().device;
  const folder = t(
    `settings.folders.${platform === 'desktop' ? platform : system}`,
  );

  return (
    <Card>
      <Row
        icon={FolderIcon}
        title={t('settings.receivedFiles')}
        detail={folder}
      />
      <Divider />
      <ActionRow
        icon={PrivacyIcon}
        title={t('privacy.title')}
        detail={t('privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
      <Row icon={InfoIcon} title={t('settings.version')} detail={appVersion} />
    </Card>
  );
};
