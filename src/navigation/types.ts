import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PeriodUnit } from '../domain/period';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Shopping: undefined;
  Customers: undefined;
  Stats: undefined;
};

/** With no parameter the wizard resumes the stored draft or starts an empty order. */
export interface OrderWizardParams {
  editOrderId?: string;
  /** "Order again": the order to copy. */
  repeatOrderId?: string;
  customerId?: string;
  dayStart?: number;
}

/** Parameters are ids and other small values. Each screen reads its own data. */
export type RootStackParamList = {
  Welcome: undefined;
  ShopSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OrderWizard: OrderWizardParams | undefined;
  OrderDetail: { orderId: string };
  Invoice: { orderId: string };
  Debts: undefined;
  Statement: { customerId: string };
  CustomerDetail: { customerId: string };
  EditCustomer: { customerId: string };
  MergeCustomer: { customerId: string };
  Plans: undefined;
  Export: { unit: PeriodUnit; start: number } | undefined;
  About: undefined;
  Reminders: undefined;
  JobDetail: { jobId: string };
  Search: undefined;
  Ticket: { orderId: string };
  RecentlyDeleted: undefined;
  Backup: undefined;
  Restore: undefined;
  CloudSync: undefined;
  JoinShop: undefined;
  Staff: undefined;
  StaffSignIn: { role: 'owner' | 'staff' };
  StaffActivity: undefined;
  Jobs: undefined;
  JobInvoice: { jobId: string };
  StaffSettings: undefined;
  Settings: undefined;
  ShopProfile: undefined;
  BankDetails: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
