import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/QueryBoundary';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { PlanId } from '../../domain/entitlement';
import { useGetPlansQuery } from '../../store/billing';
import { colors } from '../../theme/colors';
import { OutcomeBanner } from './OutcomeBanner';
import { PlanPicker } from './PlanPicker';
import { ProSummaryCard } from './ProSummaryCard';
import { PurchaseTerms } from './PurchaseTerms';
import { usePlanStatus } from './usePlanStatus';
import { usePurchaseActions, type PurchaseActions } from './usePurchaseActions';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const status = usePlanStatus();
  const actions = usePurchaseActions();
  const header = <StackHeader title={t('pro.name')} />;
  if (status === undefined) {
    return (
      <Screen header={header} layout="fill">
        <Skeleton />
      </Screen>
    );
  }
  if (status === null) return <PlanOffer header={header} actions={actions} />;

  // An approval that arrives while the screen is open ends the wait.
  const isApproved = actions.outcome === 'pending' && actions.requestedPlanId === status.planId;
  const outcome = isApproved ? 'purchased' : actions.outcome;
  return (
    <Screen header={header}>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ProSummaryCard title={t('pro.activeTitle')} subtitle={status.description} />
      <RowGroup>
        <ListRow
          icon="card-outline"
          title={t('pro.manage')}
          subtitle={t('pro.manageHint')}
          onPress={actions.manageSubscription}
        />
        {status.planId !== 'lifetime' && <LifetimeRow actions={actions} />}
        <ListRow
          icon="refresh-outline"
          tone="neutral"
          title={t('pro.restore')}
          trailing={actions.isRestoring ? <BusyIndicator /> : undefined}
          onPress={actions.restorePurchases}
        />
      </RowGroup>
      <PurchaseTerms />
    </Screen>
  );
}

function PlanOffer({
  header,
  actions,
}: {
  header: ReactNode;
  actions: PurchaseActions;
}): ReactNode {
  const { t } = useTranslation();
  const { data: plans = [], isError, isFetching, isSuccess, refetch } = useGetPlansQuery();
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find((plan) => plan.id === selectedId) ?? plans[0];

  // The outcome sits above the button, since the owner may have scrolled anywhere.
  const footer = selectedPlan && (
    <View className="flex-1 gap-3">
      {actions.outcome && <OutcomeBanner outcome={actions.outcome} />}
      <Button
        label={t(`pro.plans.${selectedPlan.id}.action`, { price: selectedPlan.displayPrice })}
        isBusy={actions.isPurchasing}
        isDisabled={actions.isRestoring}
        onPress={() => actions.purchasePlan(selectedPlan.id)}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ProSummaryCard title={t('pro.tagline')} subtitle={t('pro.everyPlan')} />
      {isFetching && (
        <View className="-m-4">
          <Skeleton />
        </View>
      )}
      {isError && !isFetching && (
        <Banner
          icon="cloud-offline-outline"
          title={t('pro.unreachableTitle')}
          message={t('pro.unreachableMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {isSuccess && !isFetching && !selectedPlan && (
        <Banner
          icon="information-circle-outline"
          tone="info"
          title={t('pro.notOnSaleTitle')}
          message={t('pro.notOnSaleMessage')}
        />
      )}
      {selectedPlan && (
        <>
          <PlanPicker plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
          <Button
            label={t('pro.restore')}
            variant="secondary"
            size="medium"
            isBusy={actions.isRestoring}
            isDisabled={actions.isPurchasing}
            onPress={actions.restorePurchases}
          />
          <Text className="px-1 text-center text-sm text-ink-soft">{t('pro.freeNote')}</Text>
          <PurchaseTerms />
        </>
      )}
    </Screen>
  );
}

function LifetimeRow({ actions }: { actions: PurchaseActions }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialog();
  const plan = useGetPlansQuery().data?.find(({ id }) => id === 'lifetime');
  if (!plan) return null;

  const confirmLabel = t('pro.plans.lifetime.action', { price: plan.displayPrice });
  async function confirmPurchase(): Promise<void> {
    const question = {
      title: t('pro.switchToLifetime'),
      message: t('pro.lifetimeWarning'),
      confirmLabel,
    };
    if (await dialog.askConfirmation(question)) await actions.purchasePlan('lifetime');
  }
  return (
    <ListRow
      icon="infinite-outline"
      tone="paid"
      title={t('pro.switchToLifetime')}
      subtitle={plan.displayPrice}
      trailing={actions.isPurchasing ? <BusyIndicator /> : undefined}
      onPress={confirmPurchase}
    />
  );
}

function BusyIndicator(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />;
}
