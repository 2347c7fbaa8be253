import { z } from 'zod';

import { idSchema, nameSchema, phoneSchema, timeSchema } from '../common/common.types';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_HOURS = 48;

/** Omits 0, 1, I, L and O, which are easily misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Ignores case and spaces. A code with a character outside the alphabet matches no invite. */
export const inviteCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`));

/** `PUT /shop` creates or updates the caller's shop, and is answered with an `Account`. */
export const shopRegistrationSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Null for a plan that never expires. */
  planExpiresAt: timeSchema.nullable(),
});

export const serverShopSchema = shopRegistrationSchema.extend({ id: idSchema });

/** `PATCH /staff/:id` takes any of these, and is answered with the `StaffMember`. */
export const permissionsUpdateSchema = z.object({
  canStartDelivery: z.boolean().optional(),
  canSendInvoice: z.boolean().optional(),
});

export const staffMemberSchema = z.object({
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  canStartDelivery: z.boolean(),
  canSendInvoice: z.boolean(),
  active: z.boolean(),
});

/** `POST /invites` takes the permissions that the new member starts with. Both default to false. */
export const inviteRequestSchema = permissionsUpdateSchema;

export const inviteSchema = z.object({ code: z.string(), expiresAt: timeSchema });

/** `POST /invites/redeem`. Repeating a redemption that succeeded succeeds again. */
export const redeemRequestSchema = z.object({ code: inviteCodeSchema, displayName: nameSchema });

/** `GET /staff`. `members` includes removed members; `invites` holds only redeemable ones. */
export const staffListSchema = z.object({
  members: z.array(staffMemberSchema),
  invites: z.array(inviteSchema),
});

export type ShopRegistration = z.infer<typeof shopRegistrationSchema>;
export type ServerShop = z.infer<typeof serverShopSchema>;
export type PermissionsUpdate = z.infer<typeof permissionsUpdateSchema>;
export type StaffMember = z.infer<typeof staffMemberSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;
export type StaffList = z.infer<typeof staffListSchema>;
