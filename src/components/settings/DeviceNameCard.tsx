import React from 'react';
import {useTranslation} from 'react-i18next';
import {useProfileStore, useServices, useSheetStore} from '../../stores';
import {ActionRow, Card} from '../controls';
import {EditIcon} from '../icons';
import {PLATFORM_ICONS} from '../pairing';

export const DeviceNameCard: React.FC<{detail: string}> = ({detail}) => {
  const {t} = useTranslation();
  const {device} = useServices();
  const name = useProfileStore(state => state.profile.displayName);
  const openSheet = useSheetStore(state => state.open);

  return (
    <Card>
      <ActionRow
        icon={PLATFORM_ICONS[device.platform]}
        actionIcon={EditIcon}
        label={t('settings.editName', {name})}
        title={name}
        detail={detail}
        onPress={() => openSheet({kind: 'rename'})}
      />
    </Card>
  );
};
