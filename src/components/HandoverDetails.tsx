import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Order } from '../domain/order';
import { formatPhone } from '../domain/phone';
import { ContactButtons } from './ContactButtons';
import { Icon } from './Icon';
import { NoteBlock } from './NoteBlock';

type Handover = Pick<
  Order,
  'fulfilment' | 'recipientName' | 'recipientPhone' | 'address' | 'cardMessage' | 'note'
>;

/** The recipient, address, card message and note, as blocks for a `Card` with a gap. */
export function HandoverDetails({ order }: { order: Handover }): ReactNode {
  const { t } = useTranslation();
  const { recipientName, recipientPhone } = order;
  const isPickup = order.fulfilment === 'pickup';
  return (
    <>
      <View className="gap-2 rounded-xl bg-canvas p-3">
        {(recipientName || recipientPhone) && (
          <View className="flex-row items-center gap-2.5">
            <Icon name="gift-outline" size={18} color="muted" />
            <View className="flex-1">
              <Text selectable className="text-sm font-semibold text-ink">
                {recipientName ?? t('orderDetail.field.recipientName')}
              </Text>
              {recipientPhone && (
                <Text selectable className="text-sm text-ink-soft">
                  {formatPhone(recipientPhone)}
                </Text>
              )}
            </View>
            {recipientPhone && (
              <ContactButtons
                name={recipientName ?? t('orderDetail.field.recipientName')}
                phone={recipientPhone}
              />
            )}
          </View>
        )}
        <View className="flex-row gap-2.5">
          <Icon
            name={isPickup ? 'storefront-outline' : 'location-outline'}
            size={18}
            color="muted"
          />
          <Text selectable className="flex-1 text-sm text-ink-soft">
            {isPickup ? t('common.pickup') : (order.address ?? t('orderDetail.noAddress'))}
          </Text>
        </View>
      </View>
      {order.cardMessage ? <NoteBlock kind="cardMessage" text={order.cardMessage} /> : null}
      {order.note ? <NoteBlock kind="note" text={order.note} /> : null}
    </>
  );
}
