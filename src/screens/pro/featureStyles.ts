import type { IconName } from '../../components/Icon';
import type { BadgeTone } from '../../components/IconBadge';
import type { ProFeature } from '../../domain/entitlement';

export const FEATURE_STYLES: Record<ProFeature, { icon: IconName; tone: BadgeTone }> = {
  staff: { icon: 'people-outline', tone: 'approval' },
  sync: { icon: 'cloud-outline', tone: 'transit' },
  appLock: { icon: 'lock-closed-outline', tone: 'accent' },
  export: { icon: 'grid-outline', tone: 'paid' },
};
