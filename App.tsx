import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common';
import { DoubleTapGuard } from './src/components/common/DoubleTapGuard';
import { OverlayProvider } from './src/context/OverlayContext';
import { PlatformProvider } from './src/context/PlatformContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { SettingsProvider } from './src/context/SettingsContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { Routes } from './src/navigation/Routes';
import type { Platform } from './src/types/platform';

export function App({ platform }: { platform: Platform }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformProvider value={platform}>
            <SettingsProvider>
              <ThemeProvider>
                <ServicesProvider>
                  <OverlayProvider>
                    <Routes />
                  </OverlayProvider>
                  <ToastHost />
                </ServicesProvider>
                <DoubleTapGuard />
              </ThemeProvider>
            </SettingsProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
