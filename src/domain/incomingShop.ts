/**
 * How the shop of a backup or an iCloud file relates to this device's. `other_shop` is combined
 * only after the owner confirms. `other_currency` never is, since amounts carry no currency.
 */
export type ShopRelation = 'no_local_shop' | 'same_shop' | 'other_shop' | 'other_currency';
