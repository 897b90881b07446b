import React, {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {useServices} from '../../stores';
import {themedStyles} from '../../theme';
import {useIsShort} from '../layout';

/** Shows nothing for a file that is not an image the system can draw. */
export const Thumbnail: React.FC<{file: {path: string; mimeType: string}}> = ({
  file: {path, mimeType},
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isShort = useIsShort();
  const {files} = useServices();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = useMemo(
    () => (mimeType.startsWith('image/') ? files.uriOf(path) : null),
    [files, mimeType, path],
  );

  if (!uri || uri === failedUri) {
    return null;
  }
  return (
    <Image
      accessible
      aria-label={t('received.thumbnail')}
      source={{uri}}
      resizeMode="contain"
      // Android would otherwise decode a large photo at its full size.
      resizeMethod="resize"
      onError={() => setFailedUri(uri)}
      style={[styles.image, isShort && styles.shortImage]}
    />
  );
};

const useStyles = themedStyles(colors => ({
  image: {height: 200, backgroundColor: colors.raised},
  shortImage: {height: 96},
}));
