import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { colors } from '../../theme/colors';
import type { DateTimePickerProps } from '../dateTimePicker';

const MONDAY = 1;
// Both locales use a 24-hour clock and start the week on Monday, as the app does.
const IOS_LOCALES: Record<string, string> = { vi: 'vi_VN', en: 'en_GB' };

function createMaximumDate({ maximumValue }: DateTimePickerProps): Date | undefined {
  return maximumValue === undefined ? undefined : new Date(maximumValue);
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.value),
      maximumDate: createMaximumDate(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => props.onConfirm(date.getTime()),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    if (props.isVisible) openDialog();
  }, [props.isVisible]);
  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <IosPickerContent {...props} />
    </BottomSheet>
  );
}

/** Mounts with each opening of the sheet, so the selection starts from the current value. */
function IosPickerContent(props: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(() => new Date(props.value));
  return (
    <>
      <View className="items-center">
        <SystemPicker
          mode={props.mode}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          maximumDate={createMaximumDate(props)}
          locale={IOS_LOCALES[i18n.language]}
          themeVariant="light"
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => props.onConfirm(selectedDate.getTime())} />
    </>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
