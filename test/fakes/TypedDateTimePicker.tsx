import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/TextField';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the system picker: the value is typed into a field labelled with its pattern. */
export function TypedDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </BottomSheet>
  );
}

function PickerForm({
  mode,
  value,
  maximumValue = Infinity,
  onConfirm,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const current = {
    date: moment(value).format(PATTERNS.date),
    time: moment(value).format(PATTERNS.time),
  };
  const [text, setText] = useState(current[mode]);
  const typed = { ...current, [mode]: text };
  const picked = moment(`${typed.date} ${typed.time}`, `${PATTERNS.date} ${PATTERNS.time}`, true);
  return (
    <>
      <TextField label={PATTERNS[mode]} value={text} onChangeText={setText} />
      <Button
        label={t('common.done')}
        isDisabled={!picked.isValid()}
        onPress={() => onConfirm(Math.min(picked.valueOf(), maximumValue))}
      />
    </>
  );
}
