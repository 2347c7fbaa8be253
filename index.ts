import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { defineBackgroundTask } from './src/store/backgroundJobs';

const services = createNativeServices();

// The system can start the app without a screen, so its tasks are defined at module scope.
defineBackgroundTask(services);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
