import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';

import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { ConfirmationHost } from './ConfirmationHost';
import { useTopOverlayId } from './overlayStack';

/** Hosts sheets, dialogs and toasts above `children`. Mount it inside every provider that a sheet's content uses. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const hasOverlay = useTopOverlayId() !== undefined;

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, primary: colors.accent } };
  }, [colors, isDark]);

  // The native root view is visible during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>
        <KeyboardProvider>
          <RootSiblingParent>
            <BottomSheetModalProvider>
              <View aria-hidden={hasOverlay} collapsable={false} style={styles.root}>
                {children}
              </View>
            </BottomSheetModalProvider>
            <ConfirmationHost />
          </RootSiblingParent>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.background } }));
