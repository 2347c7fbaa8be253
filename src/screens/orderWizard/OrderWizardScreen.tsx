import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { EditOrderWizard } from './EditOrderWizard';
import { NewOrderWizard } from './NewOrderWizard';

export function OrderWizardScreen({ route }: ScreenProps<'OrderWizard'>): ReactNode {
  const { editOrderId, ...origin } = route.params ?? {};
  if (editOrderId) return <EditOrderWizard key={editOrderId} orderId={editOrderId} />;
  return <NewOrderWizard key={JSON.stringify(origin)} origin={origin} />;
}
