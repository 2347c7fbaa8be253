import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ContactButtons } from '../../components/ContactButtons';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ROW_CLASS_NAME } from '../../components/ListRow';
import { NoteBlock } from '../../components/NoteBlock';
import type { Customer } from '../../domain/customer';
import type { CustomerDetail } from '../../domain/customerDetail';
import { formatCount } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import { useFormatters } from '../../hooks/useFormatters';

export function CustomerOverview({ detail }: { detail: CustomerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, language } = useFormatters();
  return (
    <View className="gap-3 pb-1 pt-4">
      <ProfileCard customer={detail.customer} />
      <Card isPadded={false}>
        <View className="flex-row flex-wrap justify-between gap-3 p-4">
          <Figure label={t('customers.lifetimeSpend')} value={formatMoney(detail.lifetimeSpend)} />
          <Figure
            label={t('customers.orders')}
            value={formatCount(detail.orderCount, language)}
            className="items-end"
          />
        </View>
        <OutstandingRow detail={detail} />
      </Card>
    </View>
  );
}

function ProfileCard({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, phone, note } = customer;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text role="heading" maxFontSizeMultiplier={1.4} className="text-xl font-bold text-ink">
            {name}
          </Text>
          <Text className="text-sm text-muted">
            {t('customers.since', { date: formatDate(customer.createdAt) })}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3 border-t border-fill pt-3">
        <Text
          selectable
          className={`flex-1 text-base ${phone ? 'font-semibold text-ink' : 'text-muted'}`}
        >
          {phone ? formatPhone(phone) : t('customers.noPhone')}
        </Text>
        {phone ? <ContactButtons name={name} phone={phone} /> : null}
      </View>
      {note ? <NoteBlock kind="note" text={note} /> : null}
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string;
  className?: string;
}

function Figure({ label, value, className }: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className={className}>
      <Text className="text-sm text-muted">{label}</Text>
      <Text maxFontSizeMultiplier={1.4} className="text-xl font-bold text-ink">
        {value}
      </Text>
    </View>
  );
}

function OutstandingRow({ detail }: { detail: CustomerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  if (detail.outstandingAmount === 0) {
    return (
      <View className={ROW_CLASS_NAME}>
        <IconBadge icon="checkmark" tone="paid" />
        <Text className="flex-1 text-base font-semibold text-paid">
          {t('customers.nothingOwed')}
        </Text>
      </View>
    );
  }
  const amountText = formatMoney(detail.outstandingAmount);
  return (
    <Pressable
      role="button"
      aria-label={`${t('customers.outstanding')} ${amountText}`}
      accessibilityHint={t('customers.statement')}
      onPress={() => navigation.navigate('Statement', { customerId: detail.customer.id })}
      className={`${ROW_CLASS_NAME} active:bg-canvas`}
    >
      <IconBadge icon="time-outline" tone="due" />
      <View className="flex-1">
        <Text className="text-sm text-muted">{t('customers.outstanding')}</Text>
        <Text maxFontSizeMultiplier={1.4} className="text-xl font-bold text-due">
          {amountText}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
