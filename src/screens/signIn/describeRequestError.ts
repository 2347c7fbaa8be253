import type { SerializedError } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

const DESCRIBED_CODES = [
  'unreachable',
  'unauthorized',
  'code_invalid',
  'code_expired',
  'code_used',
  'code_attempts_exceeded',
  'invite_invalid',
  'invite_expired',
  'invite_used',
  'already_in_shop',
  'staff_not_found',
  'plan_expired',
  'rate_limited',
  'mail_unavailable',
] as const;

export function describeRequestError(error: SerializedError, t: TFunction): string {
  if (error.code === 'server_not_configured') return t('staff.noServer.message');
  const code = DESCRIBED_CODES.find((describedCode) => describedCode === error.code);
  return t(`staff.error.${code ?? 'unknown'}`);
}
