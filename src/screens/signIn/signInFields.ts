import { z } from 'zod';

import type { TextFieldProps } from '../../components/TextField';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  keyboardType: 'email-address',
  returnKeyType: 'send',
} satisfies Partial<TextFieldProps>;

/** Applies one of the API's own schemas to a form field, with `message` for any failure. */
export function withErrorMessage(
  schema: z.ZodType<string, string>,
  message: string,
): z.ZodType<string, string> {
  return z
    .string()
    .refine((input) => schema.safeParse(input).success, message)
    .pipe(schema);
}
