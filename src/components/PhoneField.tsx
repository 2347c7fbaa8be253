import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizePhone } from '../domain/phone';
import { useInputContext } from '../hooks/useInputContext';
import { useInputFocus } from '../hooks/useInputFocus';
import { TextField, type TextFieldProps } from './TextField';

/** Warns, once typing has ended, about a number that has the right length but no known prefix. */
export function PhoneField({ onFocus, onBlur, ...fieldProps }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { region } = useInputContext();
  const [isFocused, focusHandlers] = useInputFocus({ onFocus, onBlur });
  const hasWarning = !isFocused && 'warning' in normalizePhone(fieldProps.value, region);
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      warning={hasWarning ? t('validation.phoneWarning') : undefined}
      {...fieldProps}
      {...focusHandlers}
    />
  );
}
