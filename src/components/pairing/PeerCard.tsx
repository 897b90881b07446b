import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {Peer} from '../../pairing';
import {
  selectIsTransferring,
  useServices,
  useSessionStore,
  useTransferStore,
} from '../../stores';
import {spacing, useColors} from '../../theme';
import {AppText, Button, Card, IconTile} from '../controls';
import {LockIcon, OfflineIcon} from '../icons';
import {CheckNumber} from './CheckNumber';
import {PLATFORM_ICONS} from './platformIcons';

// Drawn, because iOS cannot dot a border on one side only.
const DottedLine: React.FC = () => (
  <Svg width={36} height={2}>
    <Line
      x1={0}
      y1={1}
      x2={36}
      y2={1}
      stroke={useColors().secondaryText}
      strokeWidth={2}
      strokeDasharray="2 3"
    />
  </Svg>
);

export const PeerCard: React.FC<{peer: Peer}> = ({peer}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {device} = useServices();
  const isLinkOpen = useSessionStore(state => state.isLinkOpen);
  const disconnect = useSessionStore(state => state.disconnect);
  const isTransferring = useTransferStore(selectIsTransferring);

  return (
    <Card style={styles.card}>
      <View style={styles.diagram}>
        <IconTile icon={PLATFORM_ICONS[device.platform]} />
        <DottedLine />
        {isLinkOpen ? (
          <LockIcon size={18} color={colors.good} />
        ) : (
          <OfflineIcon size={18} color={colors.warning} />
        )}
        <DottedLine />
        <IconTile icon={PLATFORM_ICONS[peer.platform]} />
      </View>
      <AppText variant="title" centered>
        {peer.displayName}
      </AppText>
      <AppText
        variant="caption"
        color={isLinkOpen ? 'secondaryText' : 'warning'}
        centered
        style={styles.status}>
        {isLinkOpen ? t('pairing.encrypted') : t('pairing.waitingForPeer')}
      </AppText>
      <CheckNumber />
      <Button
        kind="plain"
        label={t('pairing.disconnect')}
        disabled={isTransferring}
        onPress={disconnect}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: spacing.lg, paddingBottom: spacing.xs},
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  status: {marginBottom: spacing.sm},
});
