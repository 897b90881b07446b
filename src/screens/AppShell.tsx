import React, {useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {NoticeToast} from '../components/layout';
import {useProfileStore, useServices, useSessionStore} from '../stores';
import {ThemeProvider, useColors} from '../theme';
import {Navigator} from './Navigator';
import {SheetLayers} from './SheetLayers';

// Android draws edge to edge, so it too needs padding to clear the keyboard.
const AboveKeyboard: React.FC<React.PropsWithChildren> = ({children}) => (
  <KeyboardAvoidingView
    behavior="padding"
    style={[styles.fill, {backgroundColor: useColors().page}]}>
    <View style={styles.fill}>{children}</View>
  </KeyboardAvoidingView>
);

export const AppShell: React.FC = () => {
  const {links} = useServices();
  const appearance = useProfileStore(state => state.profile.appearance);
  const pairByLink = useSessionStore(state => state.pairByLink);

  // On each mount, because a link can start a new Android activity.
  useEffect(() => links.subscribe(pairByLink), [links, pairByLink]);

  return (
    <ThemeProvider appearance={appearance}>
      <AboveKeyboard>
        <SheetLayers>
          <Navigator />
        </SheetLayers>
        <NoticeToast />
      </AboveKeyboard>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
