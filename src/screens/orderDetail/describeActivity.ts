import type { TFunction } from 'i18next';

import type { Activity, FieldEdit } from '../../domain/activity';
import type { Fulfilment } from '../../domain/order';
import { formatPhone } from '../../domain/phone';
import type { Formatters } from '../../i18n/formatters';

export function describeActivity(
  activity: Activity,
  fulfilment: Fulfilment,
  t: TFunction,
  formatters: Formatters,
): string {
  switch (activity.action) {
    case 'status_changed':
      return t('orderDetail.activity.status_changed', {
        from: formatters.formatStatus(activity.fromStatus, fulfilment),
        to: formatters.formatStatus(activity.toStatus, fulfilment),
      });
    case 'payment_recorded':
    case 'refund_recorded':
    case 'payment_voided':
      return t(`orderDetail.activity.${activity.action}`, {
        amount: formatters.formatMoney(activity.amount),
        method: t(`payments.method.${activity.method}`),
      });
    case 'photo_added':
      return t(`orderDetail.activity.photo_added.${activity.photoKind}`);
    case 'assigned':
      return activity.assigneeName === null
        ? t('orderDetail.activity.unassigned')
        : t('orderDetail.activity.assigned', { name: activity.assigneeName });
    default:
      return t(`orderDetail.activity.${activity.action}`);
  }
}

/** "Address: 45 Lê Lợi → 18 Pasteur" */
export function describeEdit(edit: FieldEdit, t: TFunction, formatters: Formatters): string {
  function formatValues<Value>(
    values: { oldValue: Value | null; newValue: Value | null },
    formatValue: (value: Value) => string,
  ): string {
    const texts = [values.oldValue, values.newValue].map((value) =>
      value === null || value === '' ? t('orderDetail.emptyValue') : formatValue(value),
    );
    return `${t(`orderDetail.field.${edit.field}`)}: ${texts.join(' → ')}`;
  }

  switch (edit.field) {
    case 'dueAt':
      return formatValues(edit, formatters.formatDateTime);
    case 'total':
    case 'depositAmount':
      return formatValues(edit, formatters.formatMoney);
    case 'fulfilment':
      return formatValues(edit, (fulfilment) => t(`common.${fulfilment}`));
    case 'isCollectedOnDelivery':
      return formatValues(edit, (isOn) => t(isOn ? 'orderDetail.yes' : 'orderDetail.no'));
    case 'recipientPhone':
      return formatValues(edit, formatPhone);
    default:
      return formatValues(edit, String);
  }
}
