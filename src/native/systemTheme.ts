import {Appearance} from 'react-native';
import type {SystemTheme} from '../services';

export const systemTheme: SystemTheme = {
  follow: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
