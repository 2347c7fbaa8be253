import { createContext, use, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Text, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';
import { RowGroup } from './RowGroup';

export interface DialogOption<Value> extends RowContentProps {
  value: Value;
  isSelected?: boolean;
}

interface Choice<Value> {
  title: string;
  message?: string;
  options: readonly DialogOption<Value>[];
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/**
 * Each promise settles after the sheet has left the screen, so the caller can open another sheet or
 * a system picker. Do not call these while a `BottomSheet` is open: iOS presents one at a time.
 */
export interface Dialog {
  /** Resolves to undefined when the sheet is dismissed. */
  askChoice<Value>(choice: Choice<Value>): Promise<Value | undefined>;
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
}

type Question = Choice<unknown> | Confirmation;

const DialogContext = createContext<Dialog | null>(null);

export function useDialog(): Dialog {
  const dialog = use(DialogContext);
  if (!dialog) throw new Error('useDialog was called outside DialogProvider.');
  return dialog;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const pendingRef = useRef<{ resolve: (answer: unknown) => void; answer?: unknown } | null>(null);

  const dialog = useMemo((): Dialog => {
    function askQuestion(newQuestion: Question): Promise<unknown> {
      // A double tap asks twice. The second question counts as dismissed.
      if (pendingRef.current) return Promise.resolve(undefined);
      Keyboard.dismiss();
      setQuestion(newQuestion);
      setIsVisible(true);
      return new Promise((resolve) => (pendingRef.current = { resolve }));
    }
    return {
      askChoice: <Value,>(choice: Choice<Value>) =>
        askQuestion(choice) as Promise<Value | undefined>,
      askConfirmation: async (confirmation) => (await askQuestion(confirmation)) === true,
    };
  }, []);

  function closeWithAnswer(answer: unknown): void {
    if (!isVisible || !pendingRef.current) return;
    pendingRef.current.answer = answer;
    setIsVisible(false);
  }

  function resolveQuestion(): void {
    const pending = pendingRef.current;
    pendingRef.current = null;
    pending?.resolve(pending.answer);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      <BottomSheet
        isVisible={isVisible}
        title={question?.title ?? ''}
        onClose={() => closeWithAnswer(undefined)}
        onHidden={resolveQuestion}
      >
        {question?.message ? (
          <Text className="text-base text-ink-soft">{question.message}</Text>
        ) : null}
        {question && <Answers question={question} onAnswer={closeWithAnswer} />}
      </BottomSheet>
    </DialogContext>
  );
}

interface AnswersProps {
  question: Question;
  onAnswer: (answer: unknown) => void;
}

function Answers({ question, onAnswer }: AnswersProps): ReactNode {
  const { t } = useTranslation();
  if ('options' in question) {
    return (
      <RowGroup>
        {question.options.map(({ value, isSelected, ...content }, index) => (
          <ListRow
            key={index}
            {...content}
            trailing={isSelected ? <Icon name="checkmark-circle" size={22} color="accent" /> : null}
            onPress={() => onAnswer(value)}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <View className="gap-2">
      <Button
        label={question.confirmLabel}
        variant={question.isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={question.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}
