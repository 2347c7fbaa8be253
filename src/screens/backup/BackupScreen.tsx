import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { isBackupRecent, MAX_BACKUP_GIGABYTES } from '../../domain/backup';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useGetBookCountsQuery, useShareBackupMutation } from '../../store/backup';
import { useNow } from '../../store/hooks';
import { CountGrid } from './CountGrid';
import { Footnote } from './Footnote';
import { ProgressCard } from './ProgressCard';
import { StatusCard } from './StatusCard';
import { useLastBackup } from './useLastBackup';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useGetBookCountsQuery();
  const [shareBackup, { isLoading: isCreating, error }] = useShareBackupMutation();
  const [hasPhotos, setHasPhotos] = useState(true);
  const [progress, setProgress] = useState(0);

  // A backup holds the database, so other screens could not load meanwhile.
  usePreventRemove(isCreating, () => undefined);

  function startBackup(): void {
    setProgress(0);
    void shareBackup({ hasPhotos, onProgress: setProgress });
  }

  return (
    <Screen
      header={<StackHeader title={t('backup.title')} />}
      footer={
        <Button
          label={t('backup.start')}
          icon="share-outline"
          className="flex-1"
          isBusy={isCreating}
          onPress={startBackup}
        />
      }
    >
      {error && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={
            error.code === 'too_large'
              ? t('backup.tooLarge', { size: MAX_BACKUP_GIGABYTES })
              : t('backup.failed')
          }
        />
      )}
      {isCreating ? (
        <ProgressCard title={t('backup.creating')} fraction={progress} />
      ) : (
        <LastBackupCard />
      )}
      <Section title={t('backup.contents')}>
        <QueryBoundary query={countsQuery}>
          {(counts) => <CountGrid counts={hasPhotos ? counts : { ...counts, photoCount: 0 }} />}
        </QueryBoundary>
      </Section>
      {!isCreating && (
        <RowGroup>
          <SwitchRow
            icon="images-outline"
            tone="due"
            title={t('backup.includePhotos')}
            subtitle={t('backup.includePhotosHint')}
            isOn={hasPhotos}
            onChange={setHasPhotos}
          />
          <ListRow
            icon="refresh-outline"
            title={t('backup.restore.entry')}
            onPress={() => navigation.navigate('Restore')}
          />
        </RowGroup>
      )}
      <Footnote icon="lock-open-outline" text={t('backup.privacy')} />
    </Screen>
  );
}

function LastBackupCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const lastBackup = useLastBackup();
  if (!lastBackup) return null;
  const { time, ageText } = lastBackup;
  const isRecent = isBackupRecent(time, now);
  return (
    <StatusCard
      icon={isRecent ? 'shield-checkmark-outline' : 'alert-circle-outline'}
      tone={isRecent ? 'paid' : 'warning'}
      title={ageText}
      subtitle={time === null ? undefined : formatDateTime(time)}
      message={t('backup.explanation')}
    />
  );
}
