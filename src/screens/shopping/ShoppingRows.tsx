import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { isRowBought, type ShoppingRow } from '../../domain/shopping';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useSetRowBoughtMutation } from '../../store/shopping';
import { FlowerRow } from './FlowerRow';
import { formatStems } from './shoppingText';

interface ShoppingRowsProps {
  rows: ShoppingRow[];
  onShowOrders: (row: ShoppingRow) => void;
}

export function ShoppingRows({ rows, onShowOrders }: ShoppingRowsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { haptics } = useServices();
  const toast = useToast();
  const checkDoubleTap = useDoubleTapGuard();
  const [setRowBought] = useSetRowBoughtMutation();

  const boughtRows = rows.filter(isRowBought);
  const sections = [
    { title: t('shopping.toBuy'), rows: rows.filter((row) => !isRowBought(row)) },
    { title: t('shopping.bought'), rows: boughtRows },
  ].filter((section) => section.rows.length > 0);
  const progress = t('shopping.progress', {
    boughtCount: boughtRows.length,
    rowCount: rows.length,
  });
  const totalStems = rows.reduce((sum, row) => sum + row.stems, 0);

  function toggleRow(row: ShoppingRow): void {
    // A ticked row changes section, so the second tap of a double tap would hit the next row.
    if (checkDoubleTap()) return;
    haptics.playTick();
    void toast.runOrShowError(() => setRowBought({ row, isBought: !isRowBought(row) }).unwrap());
  }

  return (
    <>
      <Card className="gap-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="text-sm font-bold text-ink">{progress}</Text>
          <Text className="text-sm text-muted">{formatStems(totalStems, t, language)}</Text>
        </View>
        <ProgressBar fraction={boughtRows.length / rows.length} label={progress} />
      </Card>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <RowGroup>
            {section.rows.map((row) => (
              <FlowerRow
                key={row.flowerKey}
                row={row}
                onToggle={toggleRow}
                onShowOrders={onShowOrders}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
