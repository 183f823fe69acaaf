import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { LookContext, useChosenLook } from '@/hooks/use-look';
import { tamaguiConfig } from '@/theme/tamagui.config';

/** Gives Tamagui, the navigator and the status bar the user's look. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  const look = useChosenLook();
  const navigation = look.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: look.palette.page }}>
      <LookContext value={look}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={look.theme}>
          <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: look.palette.page } }}>
            <StatusBar style={look.statusBar} />
            {children}
          </ThemeProvider>
        </TamaguiProvider>
      </LookContext>
    </GestureHandlerRootView>
  );
}
