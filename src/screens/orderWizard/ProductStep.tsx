import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, Text } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { MAX_LINE_COUNT } from '../../domain/limits';
import { addLine, addProduct, findProductLine, removeLine } from '../../domain/orderDraft/lines';
import { listProductChips, type PastProduct } from '../../domain/orderDraft/pastProducts';
import { useFormatters } from '../../hooks/useFormatters';
import { useDraftForm, useMoneyFormat } from './DraftFormContext';
import { LineCard } from './LineCard';
import { usePastProducts } from './usePastProducts';

export function ProductStep(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraftForm();
  return (
    <>
      <ProductChips />
      {draft.lines.map((line, lineIndex) => (
        <LineCard key={lineIndex} line={line} lineIndex={lineIndex} />
      ))}
      {draft.lines.length < MAX_LINE_COUNT ? (
        <Pressable
          role="button"
          aria-label={t('wizard.addLine')}
          onPress={() => updateDraft((current) => addLine(current))}
          className="min-h-12 flex-row items-center justify-center gap-1.5 rounded-2xl border border-dashed border-outline px-4 active:bg-fill"
        >
          <Icon name="add" size={18} color="ink-soft" />
          <Text className="shrink text-sm font-semibold text-ink-soft">{t('wizard.addLine')}</Text>
        </Pressable>
      ) : (
        <Text className="text-center text-sm text-muted">
          {t('wizard.lineLimit', { limit: MAX_LINE_COUNT })}
        </Text>
      )}
    </>
  );
}

function ProductChips(): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraftForm();
  const { formatCompactMoney } = useFormatters();
  const format = useMoneyFormat();
  const products = usePastProducts();
  if (products.length === 0) return null;

  function toggleProduct(product: PastProduct): void {
    Keyboard.dismiss();
    updateDraft((current) => {
      const lineIndex = findProductLine(current, product);
      return lineIndex === -1
        ? addProduct(current, product, format)
        : removeLine(current, lineIndex);
    });
  }

  return (
    <Section title={t(products[0]?.isFromCustomer ? 'wizard.orderAgain' : 'wizard.soldBefore')}>
      <ChipScroller>
        {listProductChips(products, draft).map((product) => (
          <Chip
            key={product.description}
            label={`${product.description} · ${formatCompactMoney(product.unitPrice)}`}
            icon={product.isFromCustomer ? 'repeat' : undefined}
            isSelected={findProductLine(draft, product) !== -1}
            onPress={() => toggleProduct(product)}
          />
        ))}
      </ChipScroller>
    </Section>
  );
}
