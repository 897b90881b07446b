import React from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOffline, useCodeStore, useConnectionStore} from '../../stores';
import {Busy, Button, ProblemBanner} from '../controls';
import {RenewIcon, ShareIcon} from '../icons';
import {Sheet} from '../layout';
import {CodeDisplay} from './CodeDisplay';
import {ConnectionBanner, OutdatedInviteBanner} from './PairingBanners';

export const MyCodeSheet: React.FC<{onClose(): void}> = ({onClose}) => {
  const {t} = useTranslation();
  const isOffline = useConnectionStore(selectIsOffline);
  const {code, isRenewing, isRateLimited, regenerate, shareInvite} =
    useCodeStore(state => state);

  return (
    <Sheet title={t('myCode.title')} onClose={onClose}>
      <ConnectionBanner />
      <OutdatedInviteBanner />
      {isRateLimited && <ProblemBanner problem="tooManyAttempts" />}
      {!code && !isOffline && !isRateLimited && (
        <Busy label={t('myCode.issuing')} />
      )}
      {code && !isOffline && (
        <>
          <CodeDisplay key={code.code} code={code} />
          <Button
            kind="primary"
            icon={ShareIcon}
            label={t('myCode.shareInvite')}
            disabled={isRenewing}
            onPress={() =>
              shareInvite(
                t('myCode.inviteMessage', {
                  code: code.code,
                  inviteUri: code.inviteUri,
                }),
              )
            }
          />
          <Button
            icon={RenewIcon}
            label={t('myCode.regenerate')}
            busy={isRenewing}
            onPress={regenerate}
          />
        </>
      )}
    </Sheet>
  );
};
