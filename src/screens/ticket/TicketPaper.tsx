import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { useShop } from '../../hooks/useShop';
import { PaperCard, PaperTextRow } from '../invoice/PaperCard';
import type { WorkTicket } from './workTicket';

export function TicketPaper({ ticket, ref }: { ticket: WorkTicket; ref: Ref<View> }): ReactNode {
  const { t } = useTranslation();
  return (
    <PaperCard ref={ref} shop={useShop()} title={ticket.title} reference={ticket.reference}>
      {ticket.details.map((detail) => (
        <PaperTextRow key={detail.label} {...detail} />
      ))}
      <Divider />
      {ticket.lines.map(({ heading, flowers }, lineIndex) => (
        <View key={lineIndex} className="gap-0.5">
          <Text className="text-base font-bold text-ink">{heading}</Text>
          {flowers.map((flower, flowerIndex) => (
            <Text key={flowerIndex} className="text-base text-ink-soft">
              • {flower}
            </Text>
          ))}
        </View>
      ))}
      {ticket.samplePhotoId && (
        <View className="mt-2 aspect-square overflow-hidden rounded-xl bg-canvas">
          <PhotoImage
            photoId={ticket.samplePhotoId}
            size="full"
            label={t('peakDay.ticket.samplePhoto')}
            fallback={null}
          />
        </View>
      )}
    </PaperCard>
  );
}
