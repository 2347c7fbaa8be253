export const LANGUAGES = ['vi', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in the device's preference list, or English. */
export function chooseLanguage(deviceLanguageCodes: readonly string[]): Language {
  return deviceLanguageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
