import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { AmountRow } from '../../components/AmountRow';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ContactButtons } from '../../components/ContactButtons';
import { HandoverDetails } from '../../components/HandoverDetails';
import { Icon } from '../../components/Icon';
import { formatPhone } from '../../domain/phone';
import type { BoardJob } from '../../sync/staff/jobBoard';

/** Who ordered, whom to meet, and what to collect from them. */
export function JobContactCard({ job: { details, isCancelled } }: { job: BoardJob }): ReactNode {
  const { t } = useTranslation();
  const { customerName, customerPhone, amountToCollect } = details;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Avatar name={customerName} size={36} />
        <View className="flex-1">
          <Text className="text-base font-bold text-ink">{customerName}</Text>
          <Text selectable className="text-sm text-muted">
            {customerPhone ? formatPhone(customerPhone) : t('staff.jobs.customer')}
          </Text>
        </View>
        {customerPhone && <ContactButtons name={customerName} phone={customerPhone} />}
      </View>
      <HandoverDetails order={details} />
      {amountToCollect > 0 && (
        <AmountRow
          label={t('staff.jobs.collectLabel')}
          amount={amountToCollect}
          color="due"
          isEmphasized
        />
      )}
      {amountToCollect === 0 && !isCancelled && (
        <View className="flex-row items-center gap-2">
          <Icon name="checkmark-circle" size={18} color="paid" />
          <Text className="flex-1 text-sm font-semibold text-paid">
            {t('staff.jobs.nothingToCollect')}
          </Text>
        </View>
      )}
    </Card>
  );
}
