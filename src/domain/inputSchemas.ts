import { z } from 'zod';

import { parseMoney, type MoneyErrorCode } from './money';
import { normalizePhone, type PhoneErrorCode } from './phone';
import { countCharacters, normalizeMultilineText, normalizeText } from './text';

export type InputError =
  | { kind: 'required' | 'bank' | 'account_number' | 'zero_amount' }
  | { kind: 'refund_too_large'; maximumAmount: number }
  | { kind: 'text_too_long'; maxLength: number }
  | { kind: 'integer'; minimum: number; maximum: number }
  | { kind: 'phone'; code: PhoneErrorCode }
  | { kind: 'money'; code: MoneyErrorCode };

export interface InputContext {
  currency: string;
  region: string;
  describeError(error: InputError): string;
}

/** Turns the text of one form field into its stored value. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

type ParseResult<Value> = { value: Value } | { error: InputError };

export function createRequiredTextSchema(
  context: InputContext,
  maxLength: number,
): FieldSchema<string> {
  return createFieldSchema(context, (input) => {
    const text = normalizeText(input);
    return text === '' ? { error: { kind: 'required' } } : checkLength(text, maxLength);
  });
}

/** Blank text becomes null. */
export function createOptionalTextSchema(
  context: InputContext,
  maxLength: number,
  { isMultiline = false } = {},
): FieldSchema<string | null> {
  return createFieldSchema<string | null>(context, (input) => {
    const text = isMultiline ? normalizeMultilineText(input) : normalizeText(input);
    return text === '' ? { value: null } : checkLength(text, maxLength);
  });
}

/** Blank text becomes null. A number with only a warning is accepted. */
export function createOptionalPhoneSchema(context: InputContext): FieldSchema<string | null> {
  return createFieldSchema<string | null>(context, (input) => {
    const result = normalizePhone(input, context.region);
    if ('phone' in result) return { value: result.phone };
    if (result.error === 'empty') return { value: null };
    return { error: { kind: 'phone', code: result.error } };
  });
}

/** Yields minor units. Blank text is 0 unless `isRequired`. */
export function createMoneySchema(
  context: InputContext,
  { isRequired = false } = {},
): FieldSchema<number> {
  return createFieldSchema<number>(context, (input) => {
    const result = parseMoney(input, context.currency);
    if ('minorUnits' in result) return { value: result.minorUnits };
    if (result.error === 'empty' && !isRequired) return { value: 0 };
    return { error: { kind: 'money', code: result.error } };
  });
}

export function createIntegerSchema(
  context: InputContext,
  minimum: number,
  maximum: number,
): FieldSchema<number> {
  return createFieldSchema<number>(context, (input) => {
    const digits = normalizeText(input).normalize('NFKC');
    const value = Number(digits);
    const isValid = /^\d+$/.test(digits) && value >= minimum && value <= maximum;
    return isValid ? { value } : { error: { kind: 'integer', minimum, maximum } };
  });
}

function checkLength(text: string, maxLength: number): ParseResult<string> {
  return countCharacters(text) > maxLength
    ? { error: { kind: 'text_too_long', maxLength } }
    : { value: text };
}

function createFieldSchema<Value>(
  context: InputContext,
  parseInput: (input: string) => ParseResult<Value>,
): FieldSchema<Value> {
  return z.string().transform((input, refinement) => {
    const result = parseInput(input);
    if ('value' in result) return result.value;
    refinement.addIssue({ code: 'custom', message: context.describeError(result.error) });
    return z.NEVER;
  });
}
