import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { App } from '../App';
import { previewControls } from './browser/previewControls';
import { devSession } from './devSession';
import { DevPanel } from './panel/DevPanel';

const isAutomatedBrowser = Platform.OS === 'web' && navigator.webdriver;

export function DevApp(): ReactNode {
  const services = useSyncExternalStore(devSession.subscribe, devSession.getServices);

  useEffect(() => {
    if (Platform.OS === 'web') window.posybook = previewControls;
    if (!devSession.getServices()) void devSession.restartApp();
  }, []);

  return (
    <View style={{ flex: 1 }}>
      {services && <App services={services} />}
      {!isAutomatedBrowser && <DevPanel />}
    </View>
  );
}
