import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TamaguiProvider } from 'tamagui';

import { LookContext, useChosenLook } from '@/hooks/use-look';
import { tamaguiConfig } from '@/theme/tamagui.config';

/** Gives Tamagui, the navigator and the status bar the user's look. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  const look = useChosenLook();
  const navigation = look.scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Here, so that a failure screen is uncovered too.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: look.palette.page }}>
      <SafeAreaProvider>
        <LookContext value={look}>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={look.theme}>
            <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: look.palette.page } }}>
              <StatusBar style={look.statusBar} />
              {children}
            </ThemeProvider>
          </TamaguiProvider>
        </LookContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
