import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/QueryBoundary';
import type { ProFeature } from '../../domain/entitlement';
import { useHasPro } from '../../hooks/useHasPro';
import { FEATURE_STYLES } from './featureStyles';

interface ProGateProps {
  feature: ProFeature;
  children: ReactNode;
}

/** Mounts `children` only with Pro. Otherwise it explains `feature` and links to the plans. */
export function ProGate({ feature, children }: ProGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPro = useHasPro();
  if (hasPro === undefined) return <Skeleton />;
  if (hasPro) return children;
  return (
    <EmptyState
      {...FEATURE_STYLES[feature]}
      title={t(`pro.features.${feature}.lockedTitle`)}
      message={t(`pro.features.${feature}.description`)}
      action={{ label: t('pro.seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  );
}
