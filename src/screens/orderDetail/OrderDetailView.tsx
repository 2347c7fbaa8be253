import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LineFlowers } from '../../components/LineFlowers';
import { OrderProgress } from '../../components/OrderProgress';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { isOpenStatus } from '../../domain/status';
import { PaymentSection } from '../payments/PaymentSection';
import { PaymentSheet } from '../payments/PaymentSheet';
import { useOrderPayments } from '../payments/useOrderPayments';
import { PhotoSection } from '../photos/PhotoSection';
import { AssigneeSection } from '../staff/AssigneeSection';
import { ActivityLog } from './ActivityLog';
import { CustomerCard } from './CustomerCard';
import { FeedbackSection } from './FeedbackSection';
import { OrderFooter } from './OrderFooter';
import { useOrderActions } from './useOrderActions';
import { useOrderMenu } from './useOrderMenu';

export function OrderDetailView({ detail }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { order, status } = detail;
  const actions = useOrderActions(detail);
  const openMenu = useOrderMenu(detail, actions);
  const { sheetProps, openPaymentSheet, openRefundSheet } = useOrderPayments(detail);
  const isRepeatInFooter = status === 'delivered' && detail.dueAmount <= 0;

  const header = (
    <StackHeader
      title={t('orderDetail.title', { number: formatOrderNumber(order) })}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('orderDetail.editOrder')}
            onPress={actions.editOrder}
          />
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
        </>
      }
    >
      <OrderProgress
        order={{ ...order, status }}
        closedAt={order.cancelledAt ?? order.deliveredAt}
        onAdvance={actions.advanceOrder}
        onStepBack={actions.stepOrderBack}
      />
    </StackHeader>
  );

  const footer = (
    <OrderFooter detail={detail} actions={actions} onRecordPayment={openPaymentSheet} />
  );

  return (
    <Screen header={header} footer={footer}>
      <CustomerCard detail={detail} />
      <PaymentSection
        detail={detail}
        onRecordPayment={openPaymentSheet}
        onRefund={openRefundSheet}
      />
      <PhotoSection detail={detail} />
      <AssigneeSection order={order} />
      {order.pricing.lines.some((line) => line.flowers.length > 0) && (
        <Section
          title={t('orderDetail.flowersSection')}
          action={{ label: t('peakDay.ticket.ticket'), onPress: actions.openTicket }}
        >
          <LineFlowers lines={order.pricing.lines} />
        </Section>
      )}
      <FeedbackSection order={order} />
      <ActivityLog detail={detail} />
      {!isRepeatInFooter && (
        <Button
          label={t('orderDetail.orderAgain')}
          icon="repeat"
          variant="tinted"
          size="medium"
          onPress={actions.repeatOrder}
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-8">
        {isOpenStatus(status) && (
          <TextButton
            label={t('payments.cancelOrder')}
            icon="close-circle-outline"
            color="ink-soft"
            onPress={actions.cancelOrder}
          />
        )}
        <TextButton
          label={t('orderDetail.deleteOrder')}
          icon="trash-outline"
          color="danger"
          onPress={actions.deleteOrder}
        />
      </View>
      {sheetProps && <PaymentSheet {...sheetProps} />}
    </Screen>
  );
}
