import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BAR_FONT_SCALE_LIMIT, sizes} from '../../theme';
import {AppText, IconButton} from '../controls';
import {BackIcon} from '../icons';
import {Frame} from './Frame';
import {useStackNavigation} from './routes';

export const StackFrame: React.FC<React.PropsWithChildren<{title: string}>> = ({
  title,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const topBar = (
    <>
      <IconButton
        icon={BackIcon}
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="strong"
        centered
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}>
        {title}
      </AppText>
    </>
  );
  return <Frame topBar={topBar}>{children}</Frame>;
};

const styles = StyleSheet.create({
  title: {flex: 1, marginRight: sizes.touchTarget},
});
