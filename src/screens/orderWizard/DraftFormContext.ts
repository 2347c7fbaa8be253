import { createContext, use } from 'react';

import type {
  DraftLine,
  DraftUpdate,
  MoneyFormat,
  OrderDraft,
} from '../../domain/orderDraft/draft';
import type { OrderDetail } from '../../domain/orderDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputContext } from '../../hooks/useInputContext';

export interface DraftForm {
  draft: OrderDraft;
  updateDraft(update: DraftUpdate): void;
  setFields(fields: Partial<OrderDraft>): void;
  /** The stored order in the form, or null for a new order. */
  editedOrder: OrderDetail | null;
  getError(path: string): string | undefined;
  /** Names the field to focus. It is a new object after each refused submission. */
  focusRequest: { path: string } | null;
}

export const DraftFormContext = createContext<DraftForm | null>(null);

export function useDraftForm(): DraftForm {
  const form = use(DraftFormContext);
  if (!form) throw new Error('useDraftForm was called outside WizardForm.');
  return form;
}

export function useMoneyFormat(): MoneyFormat {
  const { currency } = useInputContext();
  const { language } = useFormatters();
  return { currency, language };
}

export interface LineProps {
  line: DraftLine;
  lineIndex: number;
}
