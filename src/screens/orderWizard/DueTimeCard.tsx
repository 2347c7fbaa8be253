import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import { DateTimeField } from '../../components/DateTimeField';
import { Icon } from '../../components/Icon';
import { getDayStart } from '../../domain/dates';
import { getHourRange, listCommonTimes, moveToDay } from '../../domain/orderDraft/dueTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../store/hooks';
import { useCountOtherOrdersDueQuery } from '../../store/orderWizard';
import { useDraftForm } from './DraftFormContext';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const BUSY_HOUR_ORDER_COUNT = 5;

export function DueTimeCard(): ReactNode {
  const { t } = useTranslation();
  const { draft, setFields } = useDraftForm();
  const { formatRelativeDay, formatTime } = useFormatters();
  const now = useNow();
  const { dueAt } = draft;
  const commonTimes = listCommonTimes(dueAt, now);

  function setDueTime(time: number): void {
    setFields({ dueAt: time, isDueTimeChosen: true });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          label={t('wizard.date')}
          className="flex-[3]"
          value={dueAt}
          onChange={setDueTime}
        />
        <DateTimeField
          mode="time"
          label={t('wizard.time')}
          className="flex-[2]"
          value={dueAt}
          onChange={setDueTime}
        />
      </View>
      <View className="gap-2">
        <ChipScroller>
          {DAY_OFFSETS.map((dayOffset) => getDayStart(now, dayOffset)).map((day) => (
            <Chip
              key={day}
              label={formatRelativeDay(day, now)}
              isSelected={day === getDayStart(dueAt)}
              onPress={() => setDueTime(moveToDay(dueAt, day))}
            />
          ))}
        </ChipScroller>
        {commonTimes.length > 0 && (
          <ChipScroller>
            {commonTimes.map((time) => (
              <Chip
                key={time}
                label={formatTime(time)}
                isSelected={time === dueAt}
                onPress={() => setDueTime(time)}
              />
            ))}
          </ChipScroller>
        )}
      </View>
      <HourLoad />
      <PastTimeWarning />
    </Card>
  );
}

/** Stays hidden while an edit keeps the order's stored time. */
export function PastTimeWarning(): ReactNode {
  const { t } = useTranslation();
  const { draft, editedOrder } = useDraftForm();
  const now = useNow();
  if (draft.dueAt >= now || draft.dueAt === editedOrder?.order.dueAt) return null;
  return <Banner icon="warning-outline" message={t('wizard.pastTime')} />;
}

function HourLoad(): ReactNode {
  const { t } = useTranslation();
  const { draft } = useDraftForm();
  const { formatTime } = useFormatters();
  const range = getHourRange(draft.dueAt);
  const { data: count } = useCountOtherOrdersDueQuery({ range, orderId: draft.orderId });
  if (count === undefined) return null;

  const hour = `${formatTime(range.start)}–${formatTime(range.end)}`;
  const isBusy = count >= BUSY_HOUR_ORDER_COUNT;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        name={isBusy ? 'flame' : 'layers-outline'}
        size={16}
        color={isBusy ? 'warning' : 'muted'}
      />
      <Text
        aria-live="polite"
        className={`flex-1 text-sm ${isBusy ? 'font-semibold text-warning' : 'text-muted'}`}
      >
        {count === 0 ? t('wizard.hourFree', { hour }) : t('wizard.hourLoad', { count, hour })}
      </Text>
    </View>
  );
}
