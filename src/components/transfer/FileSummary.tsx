import React from 'react';
import {useTranslation} from 'react-i18next';
import type {FileDetails} from '../../transfer';
import {extensionOf, formatBytes} from '../../utils';
import {Row} from '../controls';
import {fileIconFor} from './fileIconFor';

/** The whole name, so that nothing about a file hides behind an ellipsis. */
export const FileSummary: React.FC<
  React.PropsWithChildren<{file: FileDetails}>
> = ({file, children}) => {
  const {t} = useTranslation();
  const type =
    extensionOf(file.fileName).slice(1).toUpperCase() ||
    t('transfer.unknownType');
  return (
    <Row
      icon={fileIconFor(file.mimeType)}
      title={file.fileName}
      detail={`${type}・${formatBytes(file.sizeBytes)}`}>
      {children}
    </Row>
  );
};
