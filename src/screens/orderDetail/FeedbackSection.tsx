import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { createOptionalTextSchema } from '../../domain/inputSchemas';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Order } from '../../domain/order';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInputContext } from '../../hooks/useInputContext';
import { useToast } from '../../hooks/useToast';
import { useSaveFeedbackMutation } from '../../store/orders';

const RATINGS = [1, 2, 3, 4, 5];

export function FeedbackSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [saveFeedback] = useSaveFeedbackMutation();
  const [isEditing, setIsEditing] = useState(false);

  function saveFields(fields: Partial<Pick<Order, 'rating' | 'feedback'>>): Promise<boolean> {
    return toast.runOrShowError(() => saveFeedback({ orderId: order.id, fields }).unwrap());
  }

  return (
    <Section title={t('orderDetail.feedbackSection')}>
      <Card>
        <View className="-mt-2 flex-row justify-center">
          {RATINGS.map((rating) => {
            const isFilled = rating <= (order.rating ?? 0);
            return (
              <IconButton
                key={rating}
                icon={isFilled ? 'star' : 'star-outline'}
                color={isFilled ? 'rating' : 'muted'}
                label={t('orderDetail.rate', { count: rating })}
                isSelected={rating === order.rating}
                onPress={() => saveFields({ rating: rating === order.rating ? null : rating })}
              />
            );
          })}
        </View>
        {isEditing ? (
          <FeedbackForm
            feedback={order.feedback}
            onSave={async (feedback) => setIsEditing(!(await saveFields({ feedback })))}
          />
        ) : (
          <Pressable
            role="button"
            onPress={() => setIsEditing(true)}
            className="-mb-2 min-h-11 justify-center active:opacity-60"
          >
            <Text
              className={`text-center text-sm ${order.feedback ? 'text-ink' : 'font-semibold text-accent'}`}
            >
              {order.feedback ?? t('orderDetail.addFeedback')}
            </Text>
          </Pressable>
        )}
      </Card>
    </Section>
  );
}

interface FeedbackFormProps {
  feedback: string | null;
  onSave: (feedback: string | null) => Promise<void>;
}

function FeedbackForm({ feedback, onSave }: FeedbackFormProps): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({
    feedback: createOptionalTextSchema(useInputContext(), MAX_NOTE_LENGTH, { isMultiline: true }),
  });
  const form = useForm({
    defaultValues: { feedback: feedback ?? '' },
    resolver: zodResolver(schema),
  });
  useDiscardGuard(form.formState.isDirty);
  return (
    <View className="gap-3">
      <FormField
        control={form.control}
        name="feedback"
        label={t('orderDetail.feedback')}
        multiline
        autoFocus
      />
      <Button
        label={t('common.save')}
        size="medium"
        onPress={form.handleSubmit((values) => onSave(values.feedback))}
      />
    </View>
  );
}
