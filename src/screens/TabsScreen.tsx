import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import React from 'react';
import {TabFrame, type TabRoutes} from '../components/layout';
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
  useRevealTransfer();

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
