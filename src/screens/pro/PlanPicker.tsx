import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { computeYearlySavingPercent, type PlanId } from '../../domain/entitlement';
import type { Plan } from '../../services/billing';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const savingPercent = computeYearlySavingPercent(plans);
  return (
    <Section title={t('pro.choosePlan')}>
      <View role="radiogroup" aria-label={t('pro.choosePlan')} className="gap-2">
        {plans.map(({ id, displayPrice }) => {
          const isSelected = id === selectedId;
          return (
            <Pressable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              className={`flex-row items-center gap-3 rounded-2xl border-2 px-3.5 py-2.5 active:opacity-80 ${isSelected ? 'border-accent bg-accent-tint' : 'border-line bg-surface'}`}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'accent' : 'muted'}
              />
              <View className="flex-1">
                <Text className="text-base font-bold text-ink">{t(`pro.plans.${id}.name`)}</Text>
                <Text className="text-sm text-ink-soft">{t(`pro.plans.${id}.billing`)}</Text>
              </View>
              <View className="items-end">
                <Text maxFontSizeMultiplier={1.4} className="text-base font-bold text-ink">
                  {displayPrice}
                </Text>
                {id === 'yearly' && savingPercent !== null && (
                  <View className="rounded-full bg-paid-soft px-2 py-0.5">
                    <Text
                      maxFontSizeMultiplier={1.4}
                      className="text-xs font-bold text-paid-strong"
                    >
                      {t('pro.saving', { percent: savingPercent })}
                    </Text>
                  </View>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
