import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useReceivedFileStore} from '../../stores';
import {spacing} from '../../theme';
import type {TransferRecord} from '../../transfer';
import {splitAtLinks, takeCodePoints} from '../../utils';
import {AppText, Button, Card} from '../controls';
import {CopyIcon} from '../icons';
import {useReceivedText} from './useReceivedFile';

/** Laying out 100,000 characters at once would freeze a phone. */
const FIRST_PREVIEW_LENGTH = 500;
const MORE_PREVIEW_LENGTH = 5_000;

export const ReceivedText: React.FC<{record: TransferRecord}> = ({record}) => {
  const {t} = useTranslation();
  const {copyText, openLink} = useReceivedFileStore(state => state);
  const [previewLength, setPreviewLength] = useState(FIRST_PREVIEW_LENGTH);
  const text = useReceivedText(record);

  if (text === null) {
    return null;
  }
  const preview = takeCodePoints(text, previewLength);
  const isCut = preview.length < text.length;
  const parts = splitAtLinks(preview);
  // A link that the cut runs through would open the wrong address.
  const cutPart = isCut ? parts.at(-1) : null;

  return (
    <>
      <Card style={styles.card}>
        <AppText selectable>
          {parts.map((part, index) =>
            part.isLink && part !== cutPart ? (
              <AppText
                key={index}
                role="link"
                color="brandText"
                onPress={() => openLink(part.text)}
                style={styles.link}>
                {part.text}
              </AppText>
            ) : (
              part.text
            ),
          )}
          {isCut && '…'}
        </AppText>
        {isCut && (
          <Button
            kind="plain"
            label={t('received.showMore')}
            onPress={() =>
              setPreviewLength(previewLength + MORE_PREVIEW_LENGTH)
            }
          />
        )}
      </Card>
      <Button
        icon={CopyIcon}
        label={t('received.copyText')}
        onPress={() => copyText(text)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: {padding: spacing.lg},
  link: {textDecorationLine: 'underline'},
});
