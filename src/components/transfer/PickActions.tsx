import React from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectIsTransferring,
  useDraftStore,
  useTransferStore,
} from '../../stores';
import {
  ActionRow,
  Busy,
  Card,
  Divider,
  ProblemBanner,
  Section,
} from '../controls';
import {FileIcon, ImageIcon, TextIcon} from '../icons';
import {useStackNavigation} from '../layout';

export const PickActions: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {
    isPicking,
    preparedBytes,
    problem,
    pickMedia,
    pickFile,
    dismissProblem,
  } = useDraftStore(state => state);
  const isTransferring = useTransferStore(selectIsTransferring);
  const disabled = isTransferring || isPicking || preparedBytes !== null;

  return (
    <>
      {problem && <ProblemBanner problem={problem} onClose={dismissProblem} />}
      {isPicking && <Busy label={t('pick.loading')} />}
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
    </>
  );
};
