import { createContext, use } from 'react';

import type { Shop } from '../domain/shop';

/** Null during onboarding and on a staff member's phone. */
export const ShopContext = createContext<Shop | null>(null);

export function useShop(): Shop {
  const shop = use(ShopContext);
  if (!shop) throw new Error('useShop was called on a screen that renders without a shop.');
  return shop;
}
