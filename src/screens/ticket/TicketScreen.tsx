import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import type { OrderDetail } from '../../domain/orderDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/useServices';
import { useImageSharing } from '../invoice/useImageSharing';
import { OrderBoundary } from '../orderDetail/OrderBoundary';
import { createCardPage, createTicketPage } from './printPages';
import { TicketPaper } from './TicketPaper';
import { createWorkTicket } from './workTicket';

const VIEWS = ['ticket', 'card'] as const;

interface ViewProps {
  detail: OrderDetail;
  header: ReactNode;
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('ticket');
  const header = (
    <StackHeader title={t('peakDay.ticket.title')}>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`peakDay.ticket.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </StackHeader>
  );
  return (
    <OrderBoundary orderId={route.params.orderId} title={t('peakDay.ticket.title')}>
      {(detail) =>
        view === 'ticket' ? (
          <TicketView detail={detail} header={header} />
        ) : (
          <CardView detail={detail} header={header} />
        )
      }
    </OrderBoundary>
  );
}

function TicketView({ detail, header }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useServices();
  const ticket = createWorkTicket(detail, t, useFormatters());
  const { viewRef, shareImage } = useImageSharing(`${ticket.title} ${ticket.reference}`);

  async function createPage(): Promise<string> {
    const { samplePhotoId } = ticket;
    return createTicketPage(
      ticket,
      samplePhotoId ? await photoStorage.readBytes(samplePhotoId) : null,
    );
  }

  return (
    <Screen header={header} footer={<OutputButtons createPage={createPage} onShare={shareImage} />}>
      <TicketPaper ref={viewRef} ticket={ticket} />
    </Screen>
  );
}

function CardView({ detail: { order }, header }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const toast = useToast();
  const { cardMessage } = order;
  if (!cardMessage) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="mail-outline"
          tone="warning"
          title={t('peakDay.ticket.noCardTitle')}
          message={t('peakDay.ticket.noCardMessage')}
        />
      </Screen>
    );
  }
  const footer = (
    <OutputButtons
      createPage={async () => createCardPage(cardMessage)}
      onShare={() =>
        toast.runOrShowError(() => fileSharer.shareText(cardMessage), t('common.shareFailed'))
      }
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card className="min-h-56 items-center justify-center gap-4">
        <Icon name="flower-outline" size={28} color="accent" />
        <Text selectable className="px-4 text-center text-xl italic text-ink">
          {cardMessage}
        </Text>
      </Card>
    </Screen>
  );
}

function OutputButtons({
  createPage,
  onShare,
}: {
  createPage: () => Promise<string>;
  onShare: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { printer } = useServices();
  const toast = useToast();

  function printPage(): void {
    void toast.runOrShowError(
      async () => printer.printHtml(await createPage()),
      t('peakDay.ticket.printFailed'),
    );
  }

  return (
    <>
      <Button
        label={t('peakDay.ticket.print')}
        icon="print-outline"
        variant="secondary"
        className="flex-1"
        onPress={printPage}
      />
      <Button label={t('common.share')} icon="share-outline" className="flex-1" onPress={onShare} />
    </>
  );
}
