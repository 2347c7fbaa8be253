import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import type { BackupPreview } from '../../domain/backup';
import { useFormatters } from '../../hooks/useFormatters';
import { CountGrid } from './CountGrid';
import { Footnote } from './Footnote';
import { StatusCard } from './StatusCard';

export function BackupPreviewView({ preview }: { preview: BackupPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { shopName: name, currency, shopRelation } = preview;
  return (
    <>
      {shopRelation === 'other_shop' && (
        <Banner
          icon="git-merge-outline"
          title={t('backup.otherShop.title')}
          message={t('backup.otherShop.message', { name })}
        />
      )}
      {shopRelation === 'other_currency' && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('backup.otherShop.title')}
          message={t('backup.otherShop.currencyMessage', { name, currency })}
        />
      )}
      <StatusCard
        icon="storefront-outline"
        tone="accent"
        title={name}
        subtitle={t('backup.restore.madeAt', { time: formatDateTime(preview.createdAt) })}
      />
      <Section title={t('backup.contents')}>
        <CountGrid counts={preview} />
      </Section>
      {shopRelation === 'same_shop' && (
        <Footnote icon="shield-checkmark-outline" text={t('backup.restore.mergeNote')} />
      )}
    </>
  );
}
