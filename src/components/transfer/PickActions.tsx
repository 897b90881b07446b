import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectIsTransferring,
  useDraftStore,
  useTransferStore,
} from '../../stores';
import {ActionRow, Card, Divider, Section} from '../controls';
import {FileIcon, ImageIcon, TextIcon} from '../icons';
import {useStackNavigation} from '../layout';

export const PickActions: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const pickMedia = useDraftStore(state => state.pickMedia);
  const pickFile = useDraftStore(state => state.pickFile);
  const isDrafting = useDraftStore(
    state => state.isPicking || state.isPreparing,
  );
  const disabled = useTransferStore(selectIsTransferring) || isDrafting;

  return (
    <Section title={t('pick.title')}>
      <Card>
        <ActionRow
          icon={ImageIcon}
          title={t('pick.media')}
          detail={t('pick.mediaHint')}
          disabled={disabled}
          onPress={pickMedia}
        />
        <Divider />
        <ActionRow
          icon={FileIcon}
          title={t('pick.file')}
          detail={t('pick.fileHint')}
          disabled={disabled}
          onPress={pickFile}
        />
        <Divider />
        <ActionRow
          icon={TextIcon}
          title={t('pick.text')}
          detail={t('pick.textHint')}
          disabled={disabled}
          onPress={() => navigation.navigate('ComposeText')}
        />
      </Card>
    </Section>
  );
};
