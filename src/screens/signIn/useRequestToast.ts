import type { SerializedError } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { describeRequestError } from './describeRequestError';

/** Returns a function that awaits a mutation, shows why it failed, and tells whether it succeeded. */
export function useRequestToast(): (
  request: Promise<{ error?: SerializedError }>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return async (request) => {
    const { error } = await request;
    if (error) toast.showError(describeRequestError(error, t));
    return !error;
  };
}
