import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKUP_ERROR_CODES, type BackupErrorCode, type BackupPreview } from '../../domain/backup';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useInspectBackupMutation, useRestoreBackupMutation } from '../../store/backup';
import { useCombineConfirmation } from './useCombineConfirmation';

export type RestoreStep =
  | { name: 'intro' }
  | { name: 'checking' | 'restoring'; progress: number }
  | { name: 'refused'; cause: BackupErrorCode | 'unreadable' }
  | { name: 'preview'; preview: BackupPreview; hasFailed: boolean };

export interface RestoreFlow {
  step: RestoreStep;
  chooseFile(): Promise<void>;
  confirmRestore(preview: BackupPreview): Promise<void>;
}

export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { documentStorage } = useServices();
  const confirmCombining = useCombineConfirmation();
  const [inspectBackup] = useInspectBackupMutation();
  const [restoreBackup] = useRestoreBackupMutation();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });
  const [uri, setUri] = useState<string | null>(null);
  const isRestoringRef = useRef(false);
  const isPickingRef = useRef(false);

  // A restore holds the database, so other screens could not load meanwhile.
  usePreventRemove(step.name === 'restoring', ({ data }) => {
    if (!isRestoringRef.current) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (uri === null) return undefined;
    // The system empties the cache directory in time if this fails.
    return () => void documentStorage.deleteDocument(uri).catch(() => undefined);
  }, [documentStorage, uri]);

  async function chooseFile(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const pickedUri = await documentStorage.pickDocument();
      if (pickedUri === null) return;
      setUri(pickedUri);
      const onProgress = (progress: number): void => setStep({ name: 'checking', progress });
      onProgress(0);
      const preview = await inspectBackup({ uri: pickedUri, onProgress }).unwrap();
      setStep({ name: 'preview', preview, hasFailed: false });
    } catch (error) {
      const cause = BACKUP_ERROR_CODES.find((code) => code === (error as { code?: string }).code);
      setStep({ name: 'refused', cause: cause ?? 'unreadable' });
    } finally {
      isPickingRef.current = false;
    }
  }

  async function confirmRestore(preview: BackupPreview): Promise<void> {
    const isOtherShop = preview.shopRelation === 'other_shop';
    if (isOtherShop && !(await confirmCombining(preview.shopName))) return;
    if (uri === null || isRestoringRef.current) return;

    isRestoringRef.current = true;
    const onProgress = (progress: number): void => setStep({ name: 'restoring', progress });
    onProgress(0);
    const result = await restoreBackup({ uri, onProgress, isCombiningConfirmed: isOtherShop });
    isRestoringRef.current = false;
    if (result.error) {
      setStep({ name: 'preview', preview, hasFailed: true });
      return;
    }
    const isUnchanged = result.data === 0 && preview.shopRelation === 'same_shop';
    toast.showMessage(t(isUnchanged ? 'backup.restore.nothingNew' : 'backup.restore.done'));
    // From onboarding, the restored shop replaces the whole navigator instead.
    if (preview.shopRelation !== 'no_local_shop') navigation.goBack();
  }

  return { step, chooseFile, confirmRestore };
}
