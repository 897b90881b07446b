import React from 'react';
import {useTranslation} from 'react-i18next';
import {type Draft, useDraftStore} from '../../stores';
import {Button} from '../controls';
import {Page} from '../layout';
import {FileHero} from './FileHero';
import {ProgressFigures} from './ProgressFigures';

export const Preparing: React.FC<{draft: Draft}> = ({draft}) => {
  const {t} = useTranslation();
  const hashedBytes = useDraftStore(state => state.hashedBytes);
  const discard = useDraftStore(state => state.discard);
  return (
    <Page actions={<Button label={t('actions.cancel')} onPress={discard} />}>
      <FileHero file={draft} detail={t('transfer.preparingDetail')}>
        <ProgressFigures
          label={t('transfer.preparing')}
          doneBytes={hashedBytes}
          totalBytes={draft.sizeBytes}
        />
      </FileHero>
    </Page>
  );
};
