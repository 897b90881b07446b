import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type TabRoutes = {
  Share: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Scanner: undefined;
  ComposeText: undefined;
  Transfer: undefined;
  Privacy: undefined;
};

export type TabName = keyof TabRoutes;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
