import type { Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { getMembership, updateMembership } from '../../db/syncStatus';
import { ORDER_NUMBER_SUFFIX_SETTING } from '../../domain/deviceSetting';
import { addClaim, resolveSuffix } from '../../domain/numberSuffix';

export interface SuffixClaim {
  deviceId: string;
  suffix: string;
}

/** Stores another device's claim, and changes this device's suffix when the claim requires it. */
export async function recordSuffixClaim(
  transaction: Transaction,
  claim: SuffixClaim,
): Promise<void> {
  const { deviceId, announcedSuffix, claims: storedClaims } = await getMembership(transaction);
  const claims = addClaim(storedClaims, claim.suffix, claim.deviceId);
  if (claims === storedClaims) return;
  await updateMembership(transaction, { claims });

  const suffix = await readSetting(transaction, ORDER_NUMBER_SUFFIX_SETTING);
  const holder = { deviceId, suffix, isAnnounced: suffix === announcedSuffix };
  await writeSetting(transaction, ORDER_NUMBER_SUFFIX_SETTING, resolveSuffix(holder, claims));
}
