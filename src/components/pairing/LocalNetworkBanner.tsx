import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../stores';
import {ProblemBanner} from '../controls';

export const LocalNetworkBanner: React.FC<{onClose?(): void}> = ({onClose}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <ProblemBanner
      problem="localNetworkDenied"
      tone="warning"
      action={{label: t('actions.openSettings'), onPress: links.openSettings}}
      onClose={onClose}
    />
  );
};
