import type { DeviceSetting } from './deviceSetting';

/**
 * - `paused`: the owner's plan has lapsed. A staff member's queue is still sent.
 * - `expired`: the server refused the token. Everything is kept for the next sign-in.
 * - `signed_out`: the owner signed out. Changes to published jobs wait for the next sign-in.
 * - `removed`: the staff member no longer belongs to the shop.
 */
export type SessionStatus = 'active' | 'paused' | 'expired' | 'signed_out' | 'removed';

/** The token in secure storage survives an iOS reinstall, so it counts only beside this value. */
export interface StaffSession {
  /** Differs for each sign-in, so a late reply to an earlier one can be discarded. */
  signInId: string;
  role: 'owner' | 'staff';
  status: SessionStatus;
  userId: string;
  email: string;
  shopId: string;
  shopName: string;
}

export const STAFF_SESSION_SETTING: DeviceSetting<StaffSession | null> = {
  key: 'staffSession',
  defaultValue: null,
};

/** False from a request that got no usable reply until the next one that succeeds. */
export const SERVER_REACHABILITY_SETTING: DeviceSetting<boolean> = {
  key: 'isServerReachable',
  defaultValue: true,
};

export function isSignedIn(session: StaffSession | null | undefined): boolean {
  return session?.status === 'active' || session?.status === 'paused';
}
