import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { tamaguiConfig } from '@/constants/tamaguiConfig';
import { themes } from '@/constants/themes';

import { ConfirmOutlet, ConfirmProvider } from './ConfirmDialog';
import { ToastOutlet, ToastProvider } from './Toast';

interface DesignSystemProviderProps {
  themeName: keyof typeof themes;
  children: ReactNode;
}

export function DesignSystemProvider({ themeName, children }: DesignSystemProviderProps) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: themes[themeName].background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <ToastProvider>
              <ConfirmProvider>
                <StatusBar style="light" />
                {children}
                <ConfirmOutlet />
                <ToastOutlet />
              </ConfirmProvider>
            </ToastProvider>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
