import React from 'react';
import {useTranslation} from 'react-i18next';
import {type Draft, useDraftStore, useSessionStore} from '../../stores';
import {Banner, Button, Card, ProblemBanner, Row} from '../controls';
import {SendIcon} from '../icons';
import {Page} from '../layout';
import {CheckNumber, ConnectionBanner, PLATFORM_ICONS} from '../pairing';
import {FileSummary} from './FileSummary';
import {Thumbnail} from './Thumbnail';

export const SendConfirm: React.FC<{draft: Draft}> = ({draft}) => {
  const {t} = useTranslation();
  const peer = useSessionStore(state => state.peer);
  const isLinkOpen = useSessionStore(state => state.isLinkOpen);
  const isPicking = useDraftStore(state => state.isPicking);
  const send = useDraftStore(state => state.send);
  const discard = useDraftStore(state => state.discard);

  const actions = (
    <>
      <Button
        kind="primary"
        icon={SendIcon}
        label={t('actions.send')}
        disabled={!isLinkOpen || isPicking}
        onPress={send}
      />
      <Button label={t('actions.cancel')} onPress={discard} />
    </>
  );

  return (
    <Page actions={actions}>
      <ConnectionBanner />
      {!peer && <ProblemBanner problem="notPaired" tone="warning" />}
      {peer && !isLinkOpen && (
        <Banner
          tone="warning"
          title={t('transfer.reconnecting')}
          hint={t('pairing.waitingForPeer')}
        />
      )}
      <Card>
        <Thumbnail file={draft} />
        <FileSummary file={draft} />
      </Card>
      {peer && (
        <Card>
          <Row
            icon={PLATFORM_ICONS[peer.platform]}
            title={t('transfer.send.peer', {name: peer.displayName})}
            detail={t(`platforms.${peer.platform}`)}
          />
        </Card>
      )}
      <CheckNumber />
    </Page>
  );
};
