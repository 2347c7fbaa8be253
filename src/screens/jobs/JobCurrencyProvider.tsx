import type { ReactNode } from 'react';

import { DEFAULT_CURRENCY } from '../../domain/shop';
import { CurrencyContext } from '../../hooks/useFormatters';
import { useGetJobBoardQuery } from '../../store/jobs';

/** A staff member's phone has no shop record, so the currency comes with the job list. */
export function JobCurrencyProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: board } = useGetJobBoardQuery();
  return (
    <CurrencyContext value={board?.shop.currency ?? DEFAULT_CURRENCY}>{children}</CurrencyContext>
  );
}
