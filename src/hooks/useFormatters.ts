import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CURRENCY } from '../domain/shop';
import { getLanguage } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';

/** The currency in which descendants show and parse amounts. */
export const CurrencyContext = createContext(DEFAULT_CURRENCY);

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const currency = use(CurrencyContext);
  const language = getLanguage(i18n);
  return useMemo(() => createFormatters(t, language, currency), [t, language, currency]);
}
