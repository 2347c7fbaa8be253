import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import { PeriodStepper } from '../../components/PeriodStepper';
import { createCalendarDay, listMonthWeeks, type DayCounts } from '../../domain/calendar';
import { getPeriod } from '../../domain/period';
import { useFormatters } from '../../hooks/useFormatters';
import { useShop } from '../../hooks/useShop';
import { useTodayStart } from '../../store/hooks';
import { DayCell } from './DayCell';
import { describeDay } from './describeDay';

interface MonthGridProps {
  selectedDay: number;
  counts: DayCounts;
  onSelectDay: (dayStart: number) => void;
}

/** The month of `selectedDay`. Moving to another month selects its first day, or today. */
export function MonthGrid({ selectedDay, counts, onSelectDay }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { currency } = useShop();
  const todayStart = useTodayStart();
  const month = getPeriod('month', selectedDay);
  const { start, end } = month;
  const weeks = useMemo(() => listMonthWeeks({ start, end }, currency), [start, end, currency]);
  const dayNotes = describeDay(createCalendarDay(selectedDay, currency), t);

  return (
    <Card isPadded={false} className="gap-0.5 px-1.5 pb-2 pt-1">
      <PeriodStepper
        period={month}
        onChange={(next) =>
          onSelectDay(next.start <= todayStart && todayStart < next.end ? todayStart : next.start)
        }
      />
      <View aria-hidden className="flex-row gap-0.5 pb-1">
        {/* The second week always has all seven days. */}
        {weeks[1]?.map((day, index) => (
          <Text
            key={index}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center text-xs font-semibold text-muted"
          >
            {day && formatPattern(day.dayStart, 'ddd')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {week.map((day, index) =>
            day ? (
              <DayCell
                key={index}
                day={day}
                orderCount={counts[day.dayNumber] ?? 0}
                isSelected={day.dayStart === selectedDay}
                isToday={day.dayStart === todayStart}
                onSelect={onSelectDay}
              />
            ) : (
              <View key={index} className="flex-1" />
            ),
          )}
        </View>
      ))}
      {dayNotes.length > 0 && (
        <Text className="mx-2 mt-1 border-t border-fill pt-2 text-center text-sm text-ink-soft">
          {dayNotes.join('\n')}
        </Text>
      )}
    </Card>
  );
}
