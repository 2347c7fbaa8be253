import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '../../domain/period';
import { useToast } from '../../hooks/useToast';
import { useExportReportMutation } from '../../store/report';

interface ReportExport {
  /** From 0 to 1, or null while no export runs. */
  progress: number | null;
  startExport(period: Period): Promise<void>;
}

/** Leaving the screen aborts the export, so no share sheet opens over another screen. */
export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const toast = useToast();
  const [progress, setProgress] = useState<number | null>(null);
  const [exportReport] = useExportReportMutation();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(period: Period): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    const { error } = await exportReport({ period, signal, onProgress: setProgress });
    controllerRef.current = null;
    setProgress(null);
    if (error && !signal.aborted) toast.showError(t('report.failed'));
  }

  return { progress, startExport };
}
