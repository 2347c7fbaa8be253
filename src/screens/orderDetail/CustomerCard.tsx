import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ContactButtons } from '../../components/ContactButtons';
import { HandoverDetails } from '../../components/HandoverDetails';
import type { OrderDetail } from '../../domain/orderDetail';
import { formatPhone } from '../../domain/phone';
import { useIsCompact } from '../../hooks/useIsCompact';

export function CustomerCard({ detail: { customer, order } }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Card className="gap-3">
      {customer && (
        <View className="flex-row items-center gap-2">
          <Pressable
            role="button"
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
            className="flex-1 flex-row items-center gap-3 active:opacity-70"
          >
            {!isCompact && <Avatar name={customer.name} />}
            <View className="flex-1">
              <Text className="text-base font-bold text-ink">{customer.name}</Text>
              <View className="flex-row flex-wrap gap-x-2.5">
                {customer.phone && (
                  <Text className="text-sm text-ink-soft">{formatPhone(customer.phone)}</Text>
                )}
                <Text className="text-sm text-muted">
                  {t('common.orderCount', { count: customer.orderCount })}
                </Text>
              </View>
            </View>
          </Pressable>
          {customer.phone && <ContactButtons name={customer.name} phone={customer.phone} />}
        </View>
      )}
      <HandoverDetails order={order} />
    </Card>
  );
}
