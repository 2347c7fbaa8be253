import './global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from './src/components/DialogProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/about/CrashBoundary';
import { AppLockGate } from './src/screens/lock/AppLockGate';
import { AppLoader } from './src/screens/startup/AppLoader';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/useServices';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="dark" />
            <AppLoader>
              <CrashBoundary>
                <AppLockGate>
                  <ToastProvider>
                    <DialogProvider>
                      <RootNavigator />
                    </DialogProvider>
                  </ToastProvider>
                </AppLockGate>
              </CrashBoundary>
            </AppLoader>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
