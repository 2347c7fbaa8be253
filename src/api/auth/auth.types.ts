import { z } from 'zod';

import { idSchema, languageSchema } from '../common/common.types';
import { serverShopSchema, staffMemberSchema } from '../staff/staff.types';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

/** `POST /auth/code`, answered with 204. `language` is the language of the email. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('vi'),
});

/** `POST /auth/verify`, answered with a `Session`. */
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  language: languageSchema.default('vi'),
});

const membershipSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('owner'), shop: serverShopSchema }),
  z.object({ role: z.literal('staff'), shop: serverShopSchema, member: staffMemberSchema }),
]);

/** The reply of `GET /account`, `PUT /shop` and `POST /invites/redeem`. */
export const accountSchema = z.object({
  userId: idSchema,
  email: z.string(),
  /** An account belongs to one shop at most. Null for a new account and for a removed member. */
  membership: membershipSchema.nullable(),
});

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
