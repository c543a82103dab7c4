import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '@/stores/preferences';

import { type AccentName, type Colors, type ColorScheme, createColors } from './colors';

interface Theme {
  colors: Colors;
  scheme: ColorScheme;
  isDark: boolean;
}

// One object for each scheme and accent, so that style sheets can be cached by identity.
const themeCache = new Map<string, Theme>();

function getTheme(scheme: ColorScheme, accent: AccentName): Theme {
  const key = `${scheme}:${accent}`;
  const theme = themeCache.get(key) ?? { colors: createColors(scheme, accent), scheme, isDark: scheme === 'dark' };
  themeCache.set(key, theme);
  return theme;
}

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return usePreferences(({ appearanceMode, accent }) =>
    getTheme(appearanceMode === 'system' ? systemScheme : appearanceMode, accent),
  );
}

/** Returns a hook that yields the style sheet for the current theme. `createStyles` runs once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleCache = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = styleCache.get(theme) ?? StyleSheet.create(createStyles(theme));
    styleCache.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
