import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { CalendarDay } from '../../domain/calendar';
import { isAltarDay, type LunarDate } from '../../domain/lunar';
import { useFormatters } from '../../hooks/useFormatters';
import { describeDay } from './describeDay';

/** A larger count is written as a number. */
const MAX_DOT_COUNT = 3;

interface DayCellProps {
  day: CalendarDay;
  orderCount: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (dayStart: number) => void;
}

function getBackgroundClassName({ day, isSelected, isToday }: DayCellProps): string {
  if (isSelected) return 'bg-accent';
  if (isToday) return 'bg-accent-tint';
  if (!day.peakDay) return 'bg-transparent';
  return day.peakDay.daysUntil === 0 ? 'bg-warning-soft' : 'bg-warning-tint';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { day, orderCount, isSelected, isToday } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const label = [
    formatDay(day.dayStart),
    t('common.orderCount', { count: orderCount }),
    ...describeDay(day, t),
  ];
  const restingColorClassName = isToday ? 'text-accent' : 'text-ink';
  return (
    <Pressable
      role="radio"
      aria-label={label.join(', ')}
      aria-checked={isSelected}
      onPress={() => props.onSelect(day.dayStart)}
      className={`min-h-11 flex-1 items-center rounded-xl py-1 active:opacity-70 ${getBackgroundClassName(props)}`}
    >
      {day.peakDay?.daysUntil === 0 && (
        <View className="absolute right-0.5 top-0.5">
          <Icon name="flower" size={10} color={isSelected ? 'surface' : 'due'} />
        </View>
      )}
      <Text
        maxFontSizeMultiplier={1.3}
        className={`text-base font-semibold leading-5 ${isSelected ? 'text-surface' : restingColorClassName}`}
      >
        {new Date(day.dayStart).getDate()}
      </Text>
      {day.lunarDate && <LunarLabel lunarDate={day.lunarDate} isSelected={isSelected} />}
      <CountMark orderCount={orderCount} isSelected={isSelected} />
    </Pressable>
  );
});

function LunarLabel({
  lunarDate,
  isSelected,
}: {
  lunarDate: LunarDate;
  isSelected: boolean;
}): ReactNode {
  const isMarked = isAltarDay(lunarDate);
  const restingColorClassName = isMarked ? 'text-danger-strong' : 'text-ink-soft';
  return (
    <Text
      maxFontSizeMultiplier={1.15}
      className={`text-[11px] leading-[14px] ${isMarked ? 'font-bold' : ''} ${isSelected ? 'text-surface' : restingColorClassName}`}
    >
      {isMarked ? `${lunarDate.day}/${lunarDate.month}` : lunarDate.day}
    </Text>
  );
}

function CountMark({
  orderCount,
  isSelected,
}: Pick<DayCellProps, 'orderCount' | 'isSelected'>): ReactNode {
  const fillClassName = isSelected ? 'bg-surface' : 'bg-accent';
  return (
    <View className="min-h-4 flex-row items-center gap-0.5">
      {orderCount > MAX_DOT_COUNT ? (
        <View className={`min-w-6 rounded-full px-1.5 ${fillClassName}`}>
          <Text
            maxFontSizeMultiplier={1.15}
            className={`text-center text-[11px] font-bold leading-4 ${isSelected ? 'text-accent' : 'text-surface'}`}
          >
            {orderCount}
          </Text>
        </View>
      ) : (
        Array.from({ length: orderCount }, (_dot, index) => (
          <View key={index} className={`h-1.5 w-1.5 rounded-full ${fillClassName}`} />
        ))
      )}
    </View>
  );
}
