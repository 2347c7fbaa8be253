import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';

/** What is needed to write a text that appears outside the app. */
export interface TextContext {
  t: TFunction;
  formatters: Formatters;
  /** True while app lock is in force. A text then holds no name, address or amount. */
  isPrivate: boolean;
}

export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
