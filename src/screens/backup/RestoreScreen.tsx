import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { MAX_BACKUP_GIGABYTES } from '../../domain/backup';
import { BackupPreviewView } from './BackupPreviewView';
import { ProgressCard } from './ProgressCard';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, chooseFile, confirmRestore } = useRestoreFlow();
  const header = <StackHeader title={t('backup.restore.title')} />;
  const chooseButton = (
    <Button
      label={t(step.name === 'intro' ? 'backup.restore.choose' : 'backup.restore.chooseAnother')}
      icon="document-outline"
      className="flex-1"
      onPress={chooseFile}
    />
  );

  switch (step.name) {
    case 'intro':
      return (
        <Screen header={header} footer={chooseButton}>
          <EmptyState
            icon="archive-outline"
            title={t('backup.restore.introTitle')}
            message={t('backup.restore.introMessage')}
          />
        </Screen>
      );
    case 'checking':
    case 'restoring':
      return (
        <Screen header={header}>
          <ProgressCard title={t(`backup.restore.${step.name}`)} fraction={step.progress} />
        </Screen>
      );
    case 'refused': {
      const advice = t(`backup.refusal.${step.cause}.message`, { size: MAX_BACKUP_GIGABYTES });
      return (
        <Screen header={header} footer={chooseButton}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t(`backup.refusal.${step.cause}.title`)}
            message={`${advice} ${t('backup.restore.unchanged')}`}
          />
        </Screen>
      );
    }
    case 'preview': {
      const { preview, hasFailed } = step;
      const canRestore = preview.shopRelation !== 'other_currency';
      const isOtherShop = preview.shopRelation === 'other_shop';
      const restoreButton = (
        <Button
          label={t(isOtherShop ? 'backup.restore.combine' : 'backup.restore.confirm')}
          className="flex-1"
          onPress={() => confirmRestore(preview)}
        />
      );
      return (
        <Screen header={header} footer={canRestore ? restoreButton : chooseButton}>
          {hasFailed && (
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              message={t('backup.restore.failed')}
            />
          )}
          <BackupPreviewView preview={preview} />
          {canRestore && (
            <TextButton label={t('backup.restore.chooseAnother')} onPress={chooseFile} />
          )}
        </Screen>
      );
    }
  }
}
