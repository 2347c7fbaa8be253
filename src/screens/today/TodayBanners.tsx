import type { ReactNode } from 'react';

import { BackupPrompt } from '../backup/BackupPrompt';
import { LapseBanner } from '../pro/LapseBanner';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { SessionExpiredBanner } from '../signIn/SessionExpiredBanner';
import { SyncBanner } from '../sync/SyncBanner';

/** Each banner renders nothing unless it needs the owner's attention. */
export function TodayBanners(): ReactNode {
  return (
    <>
      <ReminderBanner />
      <SessionExpiredBanner />
      <LapseBanner />
      <SyncBanner />
      <BackupPrompt />
    </>
  );
}
