import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionStore} from '../../stores';
import {AppText, ButtonPair} from '../controls';
import {Sheet} from '../layout';

export const SwitchPeerSheet: React.FC = () => {
  const {t} = useTranslation();
  const {peer, confirmSwitch, keepPeer} = useSessionStore(state => state);

  return (
    <Sheet
      title={t('pairing.switchTitle')}
      onClose={keepPeer}
      actions={
        <ButtonPair
          left={{label: t('actions.cancel'), onPress: keepPeer}}
          right={{label: t('pairing.switchConfirm'), onPress: confirmSwitch}}
        />
      }>
      {peer && (
        <AppText color="secondaryText" centered>
          {t('pairing.switchDetail', {name: peer.displayName})}
        </AppText>
      )}
    </Sheet>
  );
};
