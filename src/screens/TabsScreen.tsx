import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import React, {useEffect} from 'react';
import {
  TabFrame,
  type TabRoutes,
  useStackNavigation,
} from '../components/layout';
import {useSessionStore} from '../stores';
import {HistoryScreen} from './HistoryScreen';
import {SettingsScreen} from './SettingsScreen';
import {ShareScreen} from './ShareScreen';
import {useRevealTransfer} from './useRevealTransfer';

const Tabs = createBottomTabNavigator<TabRoutes>();

const drawFrame: React.ComponentProps<typeof Tabs.Navigator>['layout'] = ({
  children,
  state,
  navigation,
}) => (
  <TabFrame
    activeTab={state.routeNames[state.index] ?? 'Share'}
    onSelect={tab => navigation.navigate(tab)}>
    {children}
  </TabFrame>
);

export const TabsScreen: React.FC = () => {
  const navigation = useStackNavigation();
  const isRequesting = useSessionStore(state => state.isRequesting);
  useRevealTransfer();

  // A link can start a request on any screen, and Share shows how it goes.
  useEffect(() => {
    if (isRequesting) {
      navigation.navigate('Tabs', {screen: 'Share'}, {pop: true});
    }
  }, [isRequesting, navigation]);

  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      // TabFrame draws the tabs, at the bottom or in the header.
      tabBar={() => null}
      layout={drawFrame}>
      <Tabs.Screen name="Share" component={ShareScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};
