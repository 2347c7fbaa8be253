import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { OrderThumbnail } from '../../components/OrderThumbnail';
import { describeLines, findFirstFlowerName } from '../../domain/order';
import { isBlank, type OrderDraft } from '../../domain/orderDraft/draft';
import { computeDraftTotals } from '../../domain/orderDraft/totals';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputContext } from '../../hooks/useInputContext';
import { useNow } from '../../store/hooks';

/** Who, what and when, as the order's card will show them. */
export function DraftSummary({ draft }: { draft: OrderDraft }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useInputContext();
  const { formatRelativeDay, formatTime } = useFormatters();
  const now = useNow();
  const { lines } = computeDraftTotals(draft, currency).pricing;
  const products = describeLines(lines.filter((line) => !isBlank(line.description)));
  const customer = [draft.customerName, draft.customerPhone].find((text) => !isBlank(text));
  return (
    <View className="flex-row items-center gap-3">
      <OrderThumbnail
        photoId={draft.samplePhotoId}
        firstFlowerName={findFirstFlowerName(lines)}
        size={60}
      />
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={1} className="text-base font-bold text-ink">
          {customer ?? t('wizard.noCustomerYet')}
        </Text>
        {products !== '' && (
          <Text numberOfLines={2} className="text-sm text-ink-soft">
            {products}
          </Text>
        )}
        <View className="flex-row items-center gap-1">
          <Icon
            name={draft.fulfilment === 'pickup' ? 'storefront-outline' : 'bicycle-outline'}
            size={15}
            color="muted"
          />
          <Text className="flex-1 text-sm text-muted">
            {formatRelativeDay(draft.dueAt, now)}, {formatTime(draft.dueAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}
