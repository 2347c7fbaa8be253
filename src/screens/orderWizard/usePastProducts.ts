import { useMemo } from 'react';

import { listUsedFlowers, type PastProduct } from '../../domain/orderDraft/pastProducts';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetPastProductsQuery } from '../../store/orderWizard';
import { useDraftForm } from './DraftFormContext';

const NO_PRODUCTS: PastProduct[] = [];

/** Returns what the shop has sold, with the draft's customer's products first. */
export function usePastProducts(): PastProduct[] {
  const { draft } = useDraftForm();
  return useGetPastProductsQuery(draft.selectedCustomer?.id ?? null).data ?? NO_PRODUCTS;
}

/** Returns the shop's flower names, most used first. */
export function useUsedFlowers(): string[] {
  const { language } = useFormatters();
  const products = usePastProducts();
  return useMemo(() => listUsedFlowers(products, language), [products, language]);
}
