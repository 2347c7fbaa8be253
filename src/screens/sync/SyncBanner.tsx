import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { SyncState } from '../../domain/cloudSync';
import { STATE_STYLES } from './stateStyles';
import { useSyncStatus } from './useSyncStatus';

/** These last until the owner acts. A lapsed plan has a notice of its own. */
const BLOCKED_STATES: readonly SyncState[] = [
  'signed_out',
  'account_changed',
  'storage_full',
  'other_shop',
  'newer_format',
];

/** Tells Today that the book is still arriving, or that sync needs the owner. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus().data;
  if (!status) return null;
  const { state, progress, numberSuffix } = status;
  const isFirstSync = state === 'first_sync';
  if (!isFirstSync && !BLOCKED_STATES.includes(state)) return null;

  const percent = isFirstSync && progress !== null ? ` · ${Math.round(progress * 100)}%` : '';
  const summary = t(`sync.state.${state}.title`) + percent;
  // A device with a letter has joined another's book, whose orders arrive before their payments.
  const isBookIncomplete = isFirstSync && numberSuffix !== '';
  return (
    <Banner
      icon={STATE_STYLES[state].icon}
      tone={isFirstSync ? 'info' : 'warning'}
      title={isBookIncomplete ? summary : undefined}
      message={isBookIncomplete ? t('sync.incomplete') : summary}
      action={{ label: t('sync.view'), onPress: () => navigation.navigate('CloudSync') }}
    />
  );
}
