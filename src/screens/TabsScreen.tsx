import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import React from 'react';
import {TabFrame, type TabName, type TabRoutes} from '../components/layout';
import {HistoryScreen} from './HistoryScreen';
import {SettingsScreen} from './SettingsScreen';
import {ShareScreen} from './ShareScreen';
import {useRevealTransfer} from './useRevealTransfer';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const TabsScreen: React.FC = () => {
  useRevealTransfer();

  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      // TabFrame draws the tabs, at the bottom or in the header.
      tabBar={() => null}
      layout={({children, state, navigation}) => (
        <TabFrame
          activeTab={state.routeNames[state.index] as TabName}
          onSelect={tab => navigation.navigate(tab)}>
          {children}
        </TabFrame>
      )}>
      <Tabs.Screen name="Share" component={ShareScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
};
