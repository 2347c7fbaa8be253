import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { MINUTE_MS } from '../../domain/dates';
import {
  LEAD_MINUTE_OPTIONS,
  MUTED_REMINDERS_SETTING,
  REMINDER_TYPES,
  type ReminderType,
} from '../../domain/reminders/reminder';
import { useFormatters } from '../../hooks/useFormatters';
import { useShop } from '../../hooks/useShop';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useDeviceSetting } from '../../store/deviceSettings';
import { useUpdateShopMutation } from '../../store/shop';
import { ReminderBanner } from './ReminderBanner';
import { useLeadTimeLabel } from './useLeadTimeLabel';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { runOrShowError } = useToast();
  const { openExactAlarmSettings } = useServices().notificationScheduler;
  const [mutedTypes, setMutedTypes] = useDeviceSetting(MUTED_REMINDERS_SETTING);

  const rows: Record<ReminderType, Omit<RowContentProps, 'title'>> = {
    before_delivery: { icon: 'alarm-outline', tone: 'accent', subtitle: useLeadTimeLabel() },
    late: { icon: 'hourglass-outline', tone: 'warning', subtitle: t('reminders.lateHint') },
    unpaid: { icon: 'wallet-outline', tone: 'due', subtitle: t('reminders.unpaidHint') },
  };

  function setTypeEnabled(type: ReminderType, isEnabled: boolean): void {
    const otherTypes = (mutedTypes ?? []).filter((mutedType) => mutedType !== type);
    void runOrShowError(() => setMutedTypes(isEnabled ? otherTypes : [...otherTypes, type]));
  }

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <ReminderBanner />

      <Section title={t('reminders.typesSection')}>
        <RowGroup>
          {REMINDER_TYPES.map((type) => (
            <SwitchRow
              key={type}
              {...rows[type]}
              title={t(`reminders.type.${type}`)}
              isOn={!mutedTypes?.includes(type)}
              isDisabled={!mutedTypes}
              onChange={(isEnabled) => setTypeEnabled(type, isEnabled)}
            />
          ))}
        </RowGroup>
      </Section>

      {!mutedTypes?.includes('before_delivery') && <LeadTimeSection />}

      {openExactAlarmSettings && (
        <RowGroup>
          <ListRow
            icon="stopwatch-outline"
            tone="approval"
            title={t('reminders.exactAlarms')}
            subtitle={t('reminders.exactAlarmsHint')}
            onPress={() => void runOrShowError(openExactAlarmSettings, t('common.linkFailed'))}
          />
        </RowGroup>
      )}

      <Banner
        tone="info"
        icon="apps-outline"
        title={t('reminders.widgetTitle')}
        message={t('reminders.widgetHint')}
      />
    </Screen>
  );
}

function LeadTimeSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { runOrShowError } = useToast();
  const shop = useShop();
  const [updateShop] = useUpdateShopMutation();
  return (
    <Section title={t('reminders.leadSection')}>
      <Card className="gap-3">
        <ChipGroup>
          {LEAD_MINUTE_OPTIONS.map((reminderLeadMin) => (
            <Chip
              key={reminderLeadMin}
              label={formatDuration(reminderLeadMin * MINUTE_MS)}
              isSelected={reminderLeadMin === shop.reminderLeadMin}
              onPress={() => void runOrShowError(() => updateShop({ reminderLeadMin }).unwrap())}
            />
          ))}
        </ChipGroup>
        <Text className="text-sm text-muted">{t('reminders.leadHint')}</Text>
      </Card>
    </Section>
  );
}
