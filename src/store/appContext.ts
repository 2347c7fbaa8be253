import type { i18n } from 'i18next';

import { openDatabase, type Database } from '../db/database';
import { readSetting } from '../db/deviceSettings';
import { LANGUAGE_SETTING } from '../domain/deviceSetting';
import { chooseLanguage, type Language } from '../domain/language';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/services';

/** What the screens and the background tasks share. */
export interface AppContext {
  services: Services;
  database: Database;
  i18n: i18n;
}

const contextsByServices = new WeakMap<Services, Promise<AppContext>>();

/**
 * Opens the database once per process, since a background task and the screens can run in the same
 * one and must share its connection. After a failure the next call tries again.
 */
export function loadAppContext(services: Services): Promise<AppContext> {
  let context = contextsByServices.get(services);
  if (!context) {
    context = createAppContext(services);
    contextsByServices.set(services, context);
    context.catch(() => contextsByServices.delete(services));
  }
  return context;
}

export function getDeviceLanguage(services: Services): Language {
  return chooseLanguage(services.deviceLocale.getLanguageCodes());
}

async function createAppContext(services: Services): Promise<AppContext> {
  const database = await openDatabase(services);
  const language = await database.read((reader) => readSetting(reader, LANGUAGE_SETTING));
  return { services, database, i18n: createI18n(language ?? getDeviceLanguage(services)) };
}
