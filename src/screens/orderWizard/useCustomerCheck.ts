import { useTranslation } from 'react-i18next';

import { useDialog, type DialogOption } from '../../components/DialogProvider';
import {
  checkCustomer,
  parseDraftPhone,
  selectCustomer,
  type CustomerContact,
} from '../../domain/orderDraft/customer';
import type { OrderDraft } from '../../domain/orderDraft/draft';
import { formatPhone } from '../../domain/phone';
import { useInputContext } from '../../hooks/useInputContext';
import { useLazyGetPhoneOwnersQuery } from '../../store/orderWizard';

/** Returns the customers stored with a normalised phone. */
export function useFindPhoneOwners(): (phone: string | null) => Promise<CustomerContact[]> {
  const [getPhoneOwners] = useLazyGetPhoneOwnersQuery({ selectFromResult: () => ({}) });
  return async (phone) => (phone === null ? [] : getPhoneOwners(phone).unwrap());
}

/**
 * Returns the function that settles whose order a draft is, asking "Same person?" when the phone
 * leaves it open. It resolves to null when the question is dismissed.
 */
export function useCustomerCheck(): (draft: OrderDraft) => Promise<OrderDraft | null> {
  const { t } = useTranslation();
  const { region } = useInputContext();
  const dialog = useDialog();
  const findPhoneOwners = useFindPhoneOwners();

  async function askSamePerson(
    message: string,
    options: DialogOption<OrderDraft>[],
    otherPersonDraft: OrderDraft,
  ): Promise<OrderDraft | null> {
    const otherPerson: DialogOption<OrderDraft> = {
      value: otherPersonDraft,
      icon: 'person-add-outline',
      tone: 'neutral',
      title: t('wizard.samePerson.no'),
      subtitle: t('wizard.samePerson.noDetail'),
    };
    const title = t('wizard.samePerson.title');
    return (await dialog.askChoice({ title, message, options: [...options, otherPerson] })) ?? null;
  }

  return async function settleCustomer(draft) {
    const phone = parseDraftPhone(draft.customerPhone, region);
    const check = checkCustomer(draft, phone, await findPhoneOwners(phone));
    if (phone === null || check.kind === 'settled') return draft;
    if (check.kind === 'match') return selectCustomer(draft, check.customer);

    const confirmedDraft = { ...draft, confirmedPhone: phone };
    if (check.kind === 'shared_phone') {
      return askSamePerson(
        t('wizard.samePerson.sharedPhone', { phone: formatPhone(phone) }),
        check.customers.map((customer) => ({
          value: selectCustomer(draft, customer),
          icon: 'person-outline',
          title: t('wizard.samePerson.yes', { name: customer.name }),
          subtitle: t('wizard.samePerson.keepsName'),
        })),
        confirmedDraft,
      );
    }
    const name = draft.customerName;
    return askSamePerson(
      t('wizard.samePerson.changedPhone', { name, phone: formatPhone(check.storedPhone) }),
      [
        {
          value: confirmedDraft,
          icon: 'person-outline',
          title: t('wizard.samePerson.yes', { name }),
          subtitle: t('wizard.samePerson.changesPhone', { phone: formatPhone(phone) }),
        },
      ],
      { ...confirmedDraft, selectedCustomer: null },
    );
  };
}
