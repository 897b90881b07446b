import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {StackRoutes} from '../components/layout';
import {useColors, useThemeName} from '../theme';
import {ComposeTextScreen} from './ComposeTextScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {ScannerScreen} from './ScannerScreen';
import {TabsScreen} from './TabsScreen';
import {TransferScreen} from './TransferScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

export const Navigator: React.FC = () => {
  const theme = {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: {...DefaultTheme.colors, background: useColors().page},
  };
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="ComposeText" component={ComposeTextScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
