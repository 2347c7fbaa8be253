export interface BankAccount {
  bankBin: string;
  accountNo: string;
  accountName: string;
}

export interface Shop {
  id: string;
  name: string;
  phone: string | null;
  currency: string;
  /** One synced field, so a merge never pairs one bank with another bank's account number. */
  bankAccount: BankAccount | null;
  reminderLeadMin: number;
  createdAt: number;
}

export const DEFAULT_CURRENCY = 'VND';
export const DEFAULT_REMINDER_LEAD_MINUTES = 60;
