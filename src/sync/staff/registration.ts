import { putNotificationRegistration } from '../../api/notifications/notifications.api';
import { putShop } from '../../api/staff/staff.api';
import type { ShopRegistration } from '../../api/staff/staff.types';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { queryShop } from '../../db/shop';
import { REGISTERED_LANGUAGE_SETTING, REGISTERED_SHOP_SETTING } from '../../db/staffState';
import { ENTITLEMENT_SETTING, RENEWAL_GRACE_MS, type Entitlement } from '../../domain/entitlement';
import { getLanguage } from '../../i18n/createI18n';
import type { StaffContext, StaffLink } from './staffLink';

export function readShopRegistration({ database }: StaffContext): Promise<ShopRegistration> {
  return database.read(async (reader) => {
    const shop = await queryShop(reader);
    if (!shop) throw new Error('readShopRegistration was called before a shop was created.');
    const planExpiresAt = getPlanExpiry(await readSetting(reader, ENTITLEMENT_SETTING));
    return { name: shop.name, phone: shop.phone, currency: shop.currency, planExpiresAt };
  });
}

/** Sends the shop's profile and plan expiry when they differ from what was last sent. */
export async function registerShop(link: StaffLink): Promise<void> {
  const registration = await readShopRegistration(link);
  const sentRegistration = await link.readSetting(REGISTERED_SHOP_SETTING);
  if (JSON.stringify(registration) === JSON.stringify(sentRegistration)) return;
  await putShop(link.client, registration);
  await link.write((transaction) =>
    writeSetting(transaction, REGISTERED_SHOP_SETTING, registration),
  );
}

/** Sends the language of this reader's notifications when it differs from what was last sent. */
export async function registerLanguage(link: StaffLink): Promise<void> {
  const language = getLanguage(link.i18n);
  if (language === (await link.readSetting(REGISTERED_LANGUAGE_SETTING))) return;
  await putNotificationRegistration(link.client, language);
  await link.write((transaction) =>
    writeSetting(transaction, REGISTERED_LANGUAGE_SETTING, language),
  );
}

/** Staff access ends when the owner's Pro does, grace period included. */
function getPlanExpiry(entitlement: Entitlement | null): number | null {
  if (!entitlement) return 0;
  return entitlement.expiresAt === null ? null : entitlement.expiresAt + RENEWAL_GRACE_MS;
}
