import React, {createContext, useContext} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import type {Appearance} from '../services';
import {type Colors, palettes} from './tokens';

type ThemeName = keyof typeof palettes;

const ThemeContext = createContext<ThemeName>('light');

export const ThemeProvider: React.FC<
  React.PropsWithChildren<{appearance: Appearance}>
> = ({appearance, children}) => {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = appearance === 'system' ? systemTheme : appearance;
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar
        barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext.Provider>
  );
};

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

/** Like `StyleSheet.create`, but gives a hook that follows the theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(define(palettes.dark)),
    light: StyleSheet.create(define(palettes.light)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
