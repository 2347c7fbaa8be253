import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Fulfilment } from '../domain/order';
import { PROGRESS_STATUSES, type ProgressStatus } from '../domain/status';
import { useFormatters } from '../hooks/useFormatters';
import { Icon, type IconName } from './Icon';

const STEP_ICONS: Record<ProgressStatus, IconName> = {
  new: 'receipt-outline',
  in_progress: 'cut-outline',
  awaiting_approval: 'eye-outline',
  delivering: 'bicycle-outline',
  delivered: 'checkmark-done',
};

interface StatusStepperProps {
  status: ProgressStatus;
  fulfilment: Fulfilment;
  /** Without these the stepper only shows the status. */
  onAdvance?: () => void;
  onStepBack?: () => void;
}

export function StatusStepper({
  status,
  fulfilment,
  onAdvance,
  onStepBack,
}: StatusStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatStatus } = useFormatters();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);

  function getStepIcon(step: ProgressStatus, index: number): IconName {
    if (index < currentIndex) return 'checkmark';
    return step === 'delivering' && fulfilment === 'pickup'
      ? 'storefront-outline'
      : STEP_ICONS[step];
  }

  return (
    <Pressable
      role={onAdvance ? 'button' : 'img'}
      aria-label={t('orderDetail.stepper', { status: formatStatus(status, fulfilment) })}
      accessibilityHint={onAdvance && t('orderDetail.stepperHint')}
      onPress={() => onAdvance?.()}
      onLongPress={onStepBack}
      className="-my-1 min-h-11 flex-row items-center active:opacity-70"
    >
      {PROGRESS_STATUSES.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <Fragment key={step}>
            {index > 0 && (
              <View className={`h-0.5 flex-1 ${isReached ? 'bg-accent' : 'bg-line'}`} />
            )}
            <View className={`rounded-full ${index === currentIndex ? 'bg-accent-soft p-1' : ''}`}>
              <View
                className={`h-8 w-8 items-center justify-center rounded-full ${isReached ? 'bg-accent' : 'bg-fill'}`}
              >
                <Icon
                  name={getStepIcon(step, index)}
                  size={16}
                  color={isReached ? 'surface' : 'muted'}
                />
              </View>
            </View>
          </Fragment>
        );
      })}
    </Pressable>
  );
}
