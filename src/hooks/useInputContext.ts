import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InputContext } from '../domain/inputSchemas';
import { getPhoneRegion } from '../domain/phone';
import { describeInputError } from '../i18n/describeInputError';
import { useServices } from '../services/useServices';
import { CurrencyContext, useFormatters } from './useFormatters';

/** The context for the field schemas of `domain/inputSchemas`. */
export function useInputContext(): InputContext {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const formatters = useFormatters();
  const currency = use(CurrencyContext);
  return useMemo(
    () => ({
      currency,
      region: getPhoneRegion(currency, deviceLocale.getRegionCode()),
      describeError: (error) => describeInputError(error, t, formatters),
    }),
    [currency, deviceLocale, formatters, t],
  );
}
