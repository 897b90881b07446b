import React, {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import './i18n';
import {AppShell} from './screens/AppShell';
import {LaunchErrorScreen} from './screens/LaunchErrorScreen';
import type {Services} from './services';
import {createStores, type RunningApp, StoresProvider} from './stores';

/** Gives the root component of one device. Every entry point calls this. */
export function createApp(createServices: () => Services): React.FC {
  // Outside React, because Android can remount the root while JavaScript lives on.
  let launching: Promise<RunningApp> | null = null;

  async function launch(): Promise<RunningApp> {
    const services = createServices();
    return {services, stores: await createStores(services)};
  }

  return function App() {
    const [app, setApp] = useState<RunningApp | null>(null);
    const [failure, setFailure] = useState<string | null>(null);

    useEffect(() => {
      if (failure === null) {
        launching ??= launch();
        launching.then(setApp, error => {
          launching = null;
          setFailure(String(error));
        });
      }
    }, [failure]);

    // Nothing is drawn until the stored theme is known.
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          {app && (
            <StoresProvider app={app}>
              <AppShell />
            </StoresProvider>
          )}
          {failure !== null && (
            <LaunchErrorScreen
              detail={failure}
              onRetry={() => setFailure(null)}
            />
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
