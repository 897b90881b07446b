import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Headline, Section} from '../components/controls';
import {BrandIcon, QrIcon} from '../components/icons';
import {Page, useIsWide} from '../components/layout';
import {
  CodeField,
  ConnectionBanner,
  NearbyList,
  OutdatedInviteBanner,
  PeerCard,
  ScanTile,
} from '../components/pairing';
import {DeviceNameCard} from '../components/settings';
import {
  PickActions,
  PickStatus,
  RunningTransferRow,
  TransferPanel,
} from '../components/transfer';
import {
  selectIsOffline,
  useCameraStore,
  useConnectionStore,
  useServices,
  useSessionStore,
  useSheetStore,
} from '../stores';
import {themedStyles} from '../theme';
import {useStayInAppDuringTransfer} from './useStayInAppDuringTransfer';

export const ShareScreen: React.FC = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const isDesktop = useServices().device.platform === 'desktop';
  const isOffline = useConnectionStore(selectIsOffline);
  const peer = useSessionStore(state => state.peer);
  const offersScan = useCameraStore(state => state.offersScan);
  const openSheet = useSheetStore(state => state.open);
  useStayInAppDuringTransfer();

  const noTransfer = (
    <Page centered>
      <Headline
        icon={BrandIcon}
        title={t('transfer.idle')}
        hint={t('transfer.idleHint')}
      />
    </Page>
  );

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        {/* The key scrolls a new peer's card into view. */}
        <Page key={peer?.peerDeviceId}>
          <ConnectionBanner />
          <OutdatedInviteBanner />
          {isDesktop && (
            <Card>
              <CodeField />
            </Card>
          )}
          {!isWide && <RunningTransferRow />}
          <DeviceNameCard detail={t('pairing.thisDevice')} />
          {peer && <PeerCard peer={peer} />}
          {peer && <PickActions />}
          <Button
            kind={peer ? 'secondary' : 'primary'}
            icon={QrIcon}
            label={t('pairing.shareMyCode')}
            disabled={isOffline}
            onPress={() => openSheet({kind: 'myCode'})}
          />
          {offersScan && <ScanTile />}
          <Section title={t('nearby.title')}>
            <NearbyList />
          </Section>
        </Page>
        <PickStatus />
        {!isDesktop && (
          <View style={styles.pinned}>
            <CodeField />
          </View>
        )}
      </View>
      {isWide && (
        <View style={[styles.pane, styles.secondPane]}>
          <TransferPanel whenIdle={noTransfer} />
        </View>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  panes: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
  secondPane: {borderLeftWidth: 1, borderColor: colors.line},
  pinned: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
