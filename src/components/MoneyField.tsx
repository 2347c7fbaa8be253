import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { getCurrencySymbol, getMinorDigits } from '../domain/currency';
import { formatMoneyInput, parseMoney } from '../domain/money';
import { useFormatters } from '../hooks/useFormatters';
import { useInputContext } from '../hooks/useInputContext';
import { useInputFocus } from '../hooks/useInputFocus';
import { Chip, ChipGroup } from './Chip';
import { TextField, type TextFieldProps } from './TextField';

/**
 * Holds the amount as text. While it is typed the parsed amount shows above, and on blur the text
 * is formatted. An ambiguous amount offers its readings as chips.
 */
export function MoneyField({
  className = '',
  onFocus,
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const { value, onChangeText, label } = fieldProps;
  const { t } = useTranslation();
  const { currency, describeError } = useInputContext();
  const { formatMoney, language } = useFormatters();
  const parsed = parseMoney(value, currency);

  function setAmount(minorUnits: number): void {
    const text = formatMoneyInput(minorUnits, currency, language);
    if (text !== value) onChangeText(text);
  }

  const [isFocused, focusHandlers] = useInputFocus({
    onFocus,
    onBlur(event) {
      if ('minorUnits' in parsed) setAmount(parsed.minorUnits);
      onBlur?.(event);
    },
  });

  const isWholeUnitCurrency = getMinorDigits(currency) === 0;
  const hasSettledError = 'error' in parsed && parsed.error !== 'empty' && !isFocused;
  const error =
    fieldProps.error ??
    (hasSettledError ? describeError({ kind: 'money', code: parsed.error }) : undefined);
  const candidates = error && 'error' in parsed ? (parsed.candidates ?? []) : [];
  const isPreviewShown = isFocused && 'minorUnits' in parsed;

  function appendThousands(): void {
    // Without its separators, "1.200" becomes 1200000 and not the malformed "1.200000".
    if (/^\d+([.,]\d{3})*$/.test(value)) onChangeText(`${value.replace(/[.,]/g, '')}000`);
  }

  return (
    <View className={`gap-2 ${className}`}>
      <TextField
        inputMode={isWholeUnitCurrency ? 'numeric' : 'decimal'}
        placeholder="0"
        selectTextOnFocus
        {...fieldProps}
        error={error}
        labelDetail={isPreviewShown ? formatMoney(parsed.minorUnits) : undefined}
        {...focusHandlers}
        trailing={
          isWholeUnitCurrency ? (
            <Pressable
              role="button"
              aria-label={t('common.appendThousands', { label })}
              onPress={appendThousands}
              className="min-h-11 justify-center px-1.5 active:opacity-60"
            >
              <Text
                maxFontSizeMultiplier={1.3}
                className="overflow-hidden rounded-lg bg-accent-tint px-2 py-1.5 text-sm font-bold text-accent-strong"
              >
                000
              </Text>
            </Pressable>
          ) : (
            <Text className="pr-3.5 text-base text-muted">{getCurrencySymbol(currency)}</Text>
          )
        }
      />
      {candidates.length > 0 && (
        <ChipGroup>
          {candidates.map((amount) => (
            <Chip key={amount} label={formatMoney(amount)} onPress={() => setAmount(amount)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
