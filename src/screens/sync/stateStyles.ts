import type { IconName } from '../../components/Icon';
import type { BadgeTone } from '../../components/IconBadge';
import type { SyncState } from '../../domain/cloudSync';

export const STATE_STYLES: Record<SyncState, { icon: IconName; tone: BadgeTone }> = {
  off: { icon: 'cloud-outline', tone: 'neutral' },
  synced: { icon: 'cloud-done-outline', tone: 'paid' },
  first_sync: { icon: 'sync-outline', tone: 'accent' },
  syncing: { icon: 'sync-outline', tone: 'accent' },
  downloading: { icon: 'cloud-download-outline', tone: 'accent' },
  uploading: { icon: 'cloud-upload-outline', tone: 'accent' },
  unreadable_file: { icon: 'time-outline', tone: 'warning' },
  newer_format: { icon: 'arrow-up-circle-outline', tone: 'warning' },
  other_shop: { icon: 'git-merge-outline', tone: 'warning' },
  storage_full: { icon: 'alert-circle-outline', tone: 'warning' },
  signed_out: { icon: 'cloud-offline-outline', tone: 'warning' },
  account_changed: { icon: 'person-circle-outline', tone: 'warning' },
  plan_lapsed: { icon: 'pause-circle-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};
