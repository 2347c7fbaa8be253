import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { describeBankAccount } from '../../domain/bankAccount';
import { formatPhone } from '../../domain/phone';
import { DELETED_ORDER_RETENTION_DAYS } from '../../domain/tombstone';
import { useShop } from '../../hooks/useShop';
import type { ScreenProps } from '../../navigation/types';
import { AboutRow, AnalyticsRow } from '../about/PrivacyRows';
import { BackupRow } from '../backup/BackupRow';
import { ExportRow } from '../export/ExportRow';
import { AppLockRow } from '../lock/AppLockRow';
import { PlanRow } from '../pro/PlanRow';
import { RemindersRow } from '../reminders/RemindersRow';
import { StaffRow } from '../staff/StaffRow';
import { SyncRow } from '../sync/SyncRow';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <Card className="flex-row items-center gap-3.5">
        <View className="h-14 w-14 items-center justify-center rounded-2xl bg-accent">
          <BrandMark size={38} />
        </View>
        <View className="flex-1">
          <Text className="text-lg font-bold text-ink">{shop.name}</Text>
          <Text className="text-sm text-muted">
            {shop.phone ? `${formatPhone(shop.phone)} · ${shop.currency}` : shop.currency}
          </Text>
        </View>
      </Card>

      <Section title={t('settings.shopSection')}>
        <RowGroup>
          <ListRow
            icon="storefront-outline"
            title={t('settings.shopProfile')}
            onPress={() => navigation.navigate('ShopProfile')}
          />
          <ListRow
            icon="qr-code-outline"
            tone="paid"
            title={t('settings.bank.title')}
            subtitle={
              shop.bankAccount ? describeBankAccount(shop.bankAccount) : t('settings.bank.notSet')
            }
            onPress={() => navigation.navigate('BankDetails')}
          />
        </RowGroup>
      </Section>

      <Section title={t('pro.badge')}>
        <RowGroup>
          <PlanRow />
          <StaffRow />
          <SyncRow />
          <AppLockRow />
          <ExportRow />
        </RowGroup>
      </Section>

      <Section title={t('settings.dataSection')}>
        <RowGroup>
          <BackupRow />
          <ListRow
            icon="trash-outline"
            tone="neutral"
            title={t('search.deleted.title')}
            subtitle={t('search.deleted.subtitle', { dayCount: DELETED_ORDER_RETENTION_DAYS })}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.appSection')}>
        <RowGroup>
          <RemindersRow />
          <LanguageRow />
          <AnalyticsRow />
          <AboutRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
