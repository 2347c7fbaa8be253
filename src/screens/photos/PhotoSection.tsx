import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PhotoSlots } from '../../components/photos/PhotoSlots';
import { useSharePhoto } from '../../components/photos/useSharePhoto';
import { Section } from '../../components/Section';
import { formatOrderNumber } from '../../domain/order';
import type { OrderDetail } from '../../domain/orderDetail';
import { isOpenStatus } from '../../domain/status';
import { useAddPhotoMutation, useRemovePhotoMutation } from '../../store/photos';

export function PhotoSection({ detail }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { order, photos, status } = detail;
  const [addPhoto] = useAddPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const sharePhoto = useSharePhoto();
  const shareTitle = t('orderDetail.title', { number: formatOrderNumber(order) });
  const finishedPhoto = photos.filter((photo) => photo.kind === 'finished').at(-1);

  return (
    <Section title={t('photos.section')}>
      <PhotoSlots
        photos={photos}
        ownerKey={order.id}
        shareTitle={shareTitle}
        onAddPhoto={(photo) => addPhoto({ ...photo, orderId: order.id }).unwrap()}
        onRemovePhoto={(photoId) => removePhoto(photoId).unwrap()}
      />
      {finishedPhoto && isOpenStatus(status) && (
        <Button
          label={t('photos.sendToCustomer')}
          icon="paper-plane-outline"
          variant="tinted"
          size="medium"
          className="mt-3"
          onPress={() => sharePhoto(finishedPhoto.id, shareTitle)}
        />
      )}
    </Section>
  );
}
