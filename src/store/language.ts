import { getSettingTopic, readSetting } from '../db/deviceSettings';
import { LANGUAGE_SETTING } from '../domain/deviceSetting';
import type { Unsubscribe } from '../services/device';
import { getDeviceLanguage, type AppContext } from './appContext';

/** Follows the language setting and, since Android does not restart the app for it, the device's. */
export function startLanguageUpdates({ database, i18n, services }: AppContext): Unsubscribe {
  async function updateLanguage(): Promise<void> {
    const chosenLanguage = await database.read((reader) => readSetting(reader, LANGUAGE_SETTING));
    const language = chosenLanguage ?? getDeviceLanguage(services);
    if (language !== i18n.language) await i18n.changeLanguage(language);
  }
  function requestUpdate(): void {
    // After a failed read the language stays as it is until the next foreground.
    updateLanguage().catch(() => undefined);
  }
  const stopSettingUpdates = database.subscribe((topics) => {
    if (topics.has(getSettingTopic(LANGUAGE_SETTING))) requestUpdate();
  });
  const stopAppStateUpdates = services.appStateMonitor.subscribe((state) => {
    if (state === 'active') requestUpdate();
  });
  return () => {
    stopSettingUpdates();
    stopAppStateUpdates();
  };
}
