import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';

import { useServices } from '../../services/useServices';
import { startApp, type StartupResult } from '../../store/startApp';
import { startProcesses } from '../../store/startProcesses';
import { StartupFailureScreen } from './StartupFailureScreen';

/** Keeps the splash screen up until the database is open, then provides the store and the texts. */
export function AppLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(services).then(setResult);
  }, [services]);

  // A layout effect runs before the children's effects, which may already write.
  useLayoutEffect(() => {
    if (!result) return;
    services.splashScreen.hide();
    if ('store' in result) return startProcesses(result.context, result.store);
  }, [result, services]);

  if (!result) return null;
  if ('failure' in result) {
    return (
      <StartupFailureScreen
        failure={result.failure}
        onRetry={() => startApp(services).then(setResult)}
      />
    );
  }
  return (
    <Provider store={result.store}>
      <I18nextProvider i18n={result.context.i18n}>{children}</I18nextProvider>
    </Provider>
  );
}
