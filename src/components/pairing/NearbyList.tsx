import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  selectIsOffline,
  useConnectionStore,
  useNearbyStore,
  useSessionStore,
} from '../../stores';
import {useColors} from '../../theme';
import {ActionRow, Card, Divider, Row} from '../controls';
import {NearbyIcon} from '../icons';
import {LocalNetworkBanner} from './LocalNetworkBanner';
import {PLATFORM_ICONS} from './platformIcons';

export const NearbyList: React.FC = () => {
  const {t} = useTranslation();
  const colors = useColors();
  const isOffline = useConnectionStore(selectIsOffline);
  const {devices, isSearching, isDenied} = useNearbyStore(state => state);
  const {peer, isLinkOpen, isRequesting, pairWithNearby} = useSessionStore(
    state => state,
  );
  const pairedId = isLinkOpen ? peer?.peerDeviceId : null;
  const others = devices.filter(({deviceId}) => deviceId !== pairedId);

  if (isDenied) {
    return <LocalNetworkBanner />;
  }
  return (
    <Card>
      {others.length === 0 && (
        <Row
          icon={NearbyIcon}
          title={isSearching ? t('nearby.searching') : t('nearby.empty')}
          detail={t('nearby.hint')}
          trailing={
            isSearching && (
              <ActivityIndicator aria-hidden color={colors.brandText} />
            )
          }
        />
      )}
      {others.map((device, index) => (
        <React.Fragment key={device.deviceId}>
          {index > 0 && <Divider />}
          <ActionRow
            icon={PLATFORM_ICONS[device.platform]}
            title={device.displayName}
            detail={t(`platforms.${device.platform}`)}
            disabled={isOffline || isRequesting}
            onPress={() => pairWithNearby(device)}
          />
        </React.Fragment>
      ))}
    </Card>
  );
};
